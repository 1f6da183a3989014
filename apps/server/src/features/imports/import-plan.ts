import type { Association } from '@centrespot/domain/association/types';
import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { HistoryIndex, PlanContext } from '@centrespot/domain/imports/plan-context';
import type { PlannedRow } from '@centrespot/domain/imports/planned-row';
import type { SourceTable } from '@centrespot/domain/imports/table/source-table';
import type {
  ImportName,
  ImportOptions,
  ImportReport,
  NameKind,
} from '@centrespot/domain/imports/types';
import type { Translate } from '@centrespot/domain/messages/translator';
import type { UseCaseContext } from '../../services';
import type { Repositories } from '../../store/store';
import { runInBatches } from './time-slices';

export interface ImportContext extends UseCaseContext, PlanContext {
  options: ImportOptions;
  association: Association;
  t: Translate;
}

/** What an import of one kind will do. It is valid only within the transaction that made it. */
export interface ImportPlan extends Partial<
  Pick<ImportReport, 'questions' | 'notifiedReferees' | 'warnings'>
> {
  rows: PlannedRow[];
  resolvers: { kind: NameKind; describeName(name: string, rowCount: number): ImportName }[];
  saveRows(): Promise<void>;
}

export type PlanImport = (context: ImportContext, table: SourceTable) => Promise<ImportPlan>;

export function listWrites<Write>(rows: readonly PlannedRow<Write>[]): Write[] {
  return rows.map(({ write }) => write).filter((write) => write !== undefined);
}

export async function loadHistories(
  store: Repositories,
  records: readonly { id: string }[],
): Promise<HistoryIndex> {
  const histories = await store.imports.listHistories(records.map(({ id }) => id));
  return new Map(histories.map((history) => [history.recordId, history]));
}

export async function insertCatalogRecords<Kind extends CatalogKind>(
  store: Repositories,
  kind: Kind,
  records: readonly CatalogRecordByKind[Kind][],
): Promise<void> {
  if (records.length === 0) return;
  await runInBatches(records, (batch) => store.catalog[kind].save(batch));
  await store.publish([{ type: 'staff_data_changed', topic: 'catalog' }]);
}
