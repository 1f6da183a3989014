import { randomUUID } from 'node:crypto';
import { listMissingFields, type ImportKind } from '@centrespot/domain/imports/fields';
import {
  countOutcomes,
  countRowsByName,
  createRowFormatter,
  listNewAliases,
} from '@centrespot/domain/imports/report';
import { getLayoutKey, type SourceTable } from '@centrespot/domain/imports/table/source-table';
import type { ImportName, ImportOptions, ImportReport } from '@centrespot/domain/imports/types';
import { createDateFormatter } from '@centrespot/domain/messages/date-format';
import type { Language } from '@centrespot/domain/messages/languages';
import { getTranslator } from '@centrespot/domain/messages/translator';
import type { UserRecord } from '@centrespot/domain/users/types';
import { hashSha256 } from '../../secrets';
import type { Services } from '../../services';
import { loadTable } from './files/load-table';
import { planStadiumImport, planTeamImport } from './import-catalog';
import { planFixtureImport } from './import-fixtures';
import type { ImportContext, ImportPlan, PlanImport } from './import-plan';
import { planRefereeImport } from './import-referees';
import { mapInTimeSlices, runInBatches } from './time-slices';

export interface ImportRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  actor: UserRecord;
  language: Language;
}

const PLANNERS: Record<ImportKind, PlanImport> = {
  fixtures: planFixtureImport,
  referees: planRefereeImport,
  stadiums: planStadiumImport,
  teams: planTeamImport,
};

async function savePlan(
  { store, options }: ImportContext,
  kind: ImportKind,
  { layout }: SourceTable,
  plan: ImportPlan,
): Promise<void> {
  const histories = plan.rows.flatMap(({ history }) => history ?? []);
  await runInBatches(histories, (batch) => store.imports.saveHistories(batch));
  await runInBatches(listNewAliases(plan.rows), (batch) => store.imports.saveAliases(batch));
  const isUsableLayout = layout.hasHeader && listMissingFields(kind, layout.columns).length === 0;
  if (options.columns && isUsableLayout) {
    const id = hashSha256(getLayoutKey(kind, layout.fileColumns));
    await store.imports.saveLayout({ id, columns: layout.columns });
  }
  await plan.saveRows();
}

async function describeNames({ rows, resolvers }: ImportPlan): Promise<ImportName[]> {
  const entries = [...countRowsByName(rows)];
  const requests = resolvers.flatMap((resolver) =>
    entries
      .filter(([{ kind }]) => kind === resolver.kind)
      .map(([{ name }, rowCount]) => ({ resolver, name, rowCount })),
  );
  return mapInTimeSlices(requests, ({ resolver, name, rowCount }) =>
    resolver.describeName(name, rowCount),
  );
}

/** Previews or saves a file. Every row is saved in one transaction, or none is. */
export async function runImport(services: Services, request: ImportRequest): Promise<ImportReport> {
  const { kind, bytes, options, actor, language } = request;
  const { association } = services.settings;
  const t = getTranslator(language);
  const layouts = await services.store.imports.listLayouts();
  const table = await loadTable({ kind, bytes, options, layouts });

  const { plan, counts, saved } = await services.store.runTransaction(async (store) => {
    if (!options.dryRun) await store.imports.lock();
    const context: ImportContext = {
      store,
      actor,
      now: services.clock.getNow(),
      options,
      association,
      t,
      aliases: await store.imports.listAliases(),
      choices: options.names ?? [],
      createMissing: options.createMissing ?? false,
      createId: randomUUID,
      decisionByLine: new Map(options.decisions?.map(({ line, decision }) => [line, decision])),
    };
    const plan = await PLANNERS[kind](context, table);
    const counts = countOutcomes(plan.rows);
    const saved = !options.dryRun && (counts.error === 0 || options.skipErrors === true);
    if (saved) await savePlan(context, kind, table, plan);
    return { plan, counts, saved };
  });

  const formatDate = createDateFormatter(language, association.timeZone);
  const formatRow = createRowFormatter(table.layout.columns, t, formatDate);
  return {
    saved,
    counts,
    layout: table.layout,
    questions: plan.questions ?? [],
    names: await describeNames(plan),
    notifiedReferees: plan.notifiedReferees ?? [],
    warnings: plan.warnings ?? [],
    rows: await mapInTimeSlices(plan.rows, formatRow),
  };
}
