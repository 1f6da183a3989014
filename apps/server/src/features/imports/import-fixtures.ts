import { createFieldError } from '@centrespot/domain/common/errors';
import { findHeaderZone } from '@centrespot/domain/imports/cells/zone-text';
import { pairFixtures } from '@centrespot/domain/imports/fixtures/fixture-pairing';
import {
  FixturePlanner,
  type FixtureWrite,
} from '@centrespot/domain/imports/fixtures/fixture-planner';
import { FixtureReader, type FixtureRow } from '@centrespot/domain/imports/fixtures/fixture-reader';
import { HomeStadiumFactory } from '@centrespot/domain/imports/fixtures/home-stadium-factory';
import { KickoffReader } from '@centrespot/domain/imports/fixtures/kickoff-reader';
import { listNewCatalogRecords } from '@centrespot/domain/imports/fixtures/new-catalog-records';
import {
  createNamesakeResolver,
  inferStadiums,
  inferTeams,
} from '@centrespot/domain/imports/fixtures/schedule-evidence';
import type { SourceTable } from '@centrespot/domain/imports/table/source-table';
import type { Match } from '@centrespot/domain/matches/types';
import { partition } from 'es-toolkit/array';
import { generateOrderedId } from '../../ordered-id';
import type { Repositories } from '../../store/store';
import { updateRecord } from '../catalog/catalog-records';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { insertMatches } from '../matches/create-match';
import { checkFixtureEdits } from './fixture-edits';
import {
  insertCatalogRecords,
  listWrites,
  loadHistories,
  type ImportContext,
  type PlanImport,
} from './import-plan';
import { mapInTimeSlices, runInBatches, runInTimeSlices } from './time-slices';

async function createKickoffReader(
  { options, association }: ImportContext,
  { layout: { columns }, rows }: SourceTable,
): Promise<KickoffReader> {
  const headerZone = findHeaderZone(columns.time ?? columns.date ?? '');
  const zone = options.timeZone ?? headerZone ?? association.timeZone;
  const reader = new KickoffReader({ ...options, zone });
  await mapInTimeSlices(rows, (row) => reader.observeRow(row));
  return reader;
}

async function createFixtureReader(
  context: ImportContext,
  table: SourceTable,
): Promise<FixtureReader> {
  const { store, options } = context;
  const catalog = {
    competitions: await store.catalog.competitions.list({}),
    teams: await store.catalog.teams.list({}),
    stadiums: await store.catalog.stadiums.list({}),
  };
  const competition = catalog.competitions.find(({ id }) => id === options.competitionId);
  if (options.competitionId && !competition)
    throw createFieldError('competitionId', 'unknownRecord');
  return new FixtureReader(table.rows, catalog, context, competition);
}

async function listStoredMatches(store: Repositories, rows: FixtureRow[]): Promise<Match[]> {
  const matchLists: Match[][] = [];
  for (const competitionId of new Set(rows.map(({ competition }) => competition?.record?.id))) {
    if (competitionId) matchLists.push(await store.matches.list({ competitionId }));
  }
  return matchLists.flat();
}

async function saveNewCatalogRecords(
  context: ImportContext,
  writes: readonly FixtureWrite[],
  { stadiumByTeamId }: HomeStadiumFactory,
): Promise<void> {
  const { store } = context;
  const { competitions, teams, stadiums } = listNewCatalogRecords(writes);
  await insertCatalogRecords(store, 'competitions', competitions);
  await insertCatalogRecords(store, 'stadiums', [...stadiums, ...stadiumByTeamId.values()]);
  await insertCatalogRecords(store, 'teams', teams);
  for (const [teamId, { id }] of stadiumByTeamId) {
    await updateRecord(context, 'teams', teamId, { homeStadiumId: id });
  }
}

export const planFixtureImport: PlanImport = async (context, table) => {
  const { store, options, t } = context;
  const kickoffs = await createKickoffReader(context, table);
  const reader = await createFixtureReader(context, table);
  const readRows = await mapInTimeSlices(table.rows, (row) =>
    reader.readRow(row, kickoffs.readKickoff(row.cells)),
  );

  const matches = await listStoredMatches(store, readRows);
  const histories = await loadHistories(store, matches);
  const fixtureRows = await mapInTimeSlices(readRows, createNamesakeResolver(matches));
  inferTeams(fixtureRows, matches, reader.teams);
  const pairingByRow = await runInTimeSlices(pairFixtures(fixtureRows, matches, context.now));
  inferStadiums(fixtureRows, pairingByRow, reader.stadiums);

  // A blank cell in a stadium column is an omission: another row may name the team's stadium.
  const hasStadiumColumn = Boolean(table.layout.columns.stadium);
  const homeStadiums = new HomeStadiumFactory(
    options.createHomeStadiums ?? (context.createMissing && !hasStadiumColumn),
    context.createId,
    (team) => t('importing.homeStadiumName', { team }),
  );
  const plannerContext = { ...context, createId: generateOrderedId };
  const planner = new FixturePlanner(reader, histories, plannerContext, homeStadiums);
  const { rows, changes, notifiedReferees, warnings } = await checkFixtureEdits(
    context,
    await mapInTimeSlices(fixtureRows, (row) => planner.planRow(row, pairingByRow.get(row))),
  );

  return {
    rows,
    resolvers: [reader.competitions, reader.teams, reader.stadiums],
    questions: [...kickoffs.listQuestions(), ...homeStadiums.questions],
    notifiedReferees,
    warnings,
    async saveRows() {
      const writes = listWrites(rows);
      await saveNewCatalogRecords(context, writes, homeStadiums);
      const newMatches = writes.flatMap((write) => ('record' in write ? write.record : []));
      await runInBatches(newMatches, (batch) => insertMatches(context, batch));
      const [crewlessChanges, crewedChanges] = partition(
        changes,
        ({ assignments }) => assignments.length === 0,
      );
      await runInBatches(crewlessChanges, (batch) => commitCrewChanges(context, batch));
      // In one call, so that clashes are judged after all moves. Last, because it locks referees.
      await commitCrewChanges(context, crewedChanges, options.overrideRefereeIds);
    },
  };
};
