import type { CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { CatalogWrite } from '@centrespot/domain/imports/catalog/new-records';
import { StadiumPlanner } from '@centrespot/domain/imports/catalog/stadium-planner';
import { TeamPlanner } from '@centrespot/domain/imports/catalog/team-planner';
import { uniqBy } from 'es-toolkit/array';
import type { UseCaseContext } from '../../services';
import { updateRecord } from '../catalog/catalog-records';
import { insertCatalogRecords, listWrites, loadHistories, type PlanImport } from './import-plan';
import { mapInTimeSlices } from './time-slices';

async function saveCatalogWrites<Kind extends 'stadiums' | 'teams'>(
  context: UseCaseContext,
  kind: Kind,
  writes: readonly CatalogWrite<CatalogRecordByKind[Kind]>[],
): Promise<void> {
  const records = writes.filter((write) => 'record' in write).map(({ record }) => record);
  await insertCatalogRecords(context.store, kind, records);
  for (const write of writes) {
    if ('patch' in write) await updateRecord(context, kind, write.id, write.patch);
  }
}

export const planStadiumImport: PlanImport = async (context, table) => {
  const stadiums = await context.store.catalog.stadiums.list({});
  const histories = await loadHistories(context.store, stadiums);
  const planner = new StadiumPlanner(table.rows, stadiums, histories, context);
  const rows = await mapInTimeSlices(table.rows, (row) => planner.planRow(row));
  return {
    rows,
    resolvers: [planner.stadiums],
    saveRows: () => saveCatalogWrites(context, 'stadiums', listWrites(rows)),
  };
};

export const planTeamImport: PlanImport = async (context, table) => {
  const { store } = context;
  const teams = await store.catalog.teams.list({});
  const stadiums = await store.catalog.stadiums.list({});
  const planner = new TeamPlanner({ teams, stadiums }, await loadHistories(store, teams), context);
  const rows = await mapInTimeSlices(table.rows, (row) => planner.planRow(row));
  return {
    rows,
    resolvers: [planner.teams, planner.stadiums],
    async saveRows() {
      const writes = listWrites(rows);
      const newStadiums = writes.flatMap(({ newStadium }) => newStadium ?? []);
      await insertCatalogRecords(
        store,
        'stadiums',
        uniqBy(newStadiums, ({ id }) => id),
      );
      await saveCatalogWrites(context, 'teams', writes);
    },
  };
};
