import { assertCoordinatePair } from '@centrespot/domain/catalog/coordinates';
import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import { applyPatch, listChangedFields } from '@centrespot/domain/common/patch';
import { markCrewAffected } from '@centrespot/domain/crew/crew-change';
import type { SystemContext } from '../../services';
import type { MatchFilter } from '../../store/matches';
import type { Repositories } from '../../store/store';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { lockCrews } from '../crew/lock-crews';
import { assertSelectable } from './references';

/** The fields that are not part of a `MatchView`, so that no referee needs to sync their change. */
const STAFF_ONLY_FIELDS: PropertyKey[] = ['archived', 'homeStadiumId', 'minimumCategories'];

const nameCollator = new Intl.Collator('en', { numeric: true });

function getUsageFilter(kind: CatalogKind, id: string): MatchFilter {
  const filterByKind: Record<CatalogKind, MatchFilter> = {
    stadiums: { stadiumId: id },
    teams: { teamIds: [id] },
    competitions: { competitionId: id },
  };
  return filterByKind[kind];
}

async function validateRecord(
  store: Repositories,
  record: CatalogRecordByKind[CatalogKind],
  modifiedFields: PropertyKey[],
): Promise<void> {
  if ('lat' in record) assertCoordinatePair(record, ['lat', 'lng']);
  if (
    'homeStadiumId' in record &&
    record.homeStadiumId !== null &&
    modifiedFields.includes('homeStadiumId')
  ) {
    await assertSelectable(store, 'stadiums', record.homeStadiumId, 'homeStadiumId');
  }
}

async function saveRecord<Kind extends CatalogKind>(
  store: Repositories,
  kind: Kind,
  record: CatalogRecordByKind[Kind],
): Promise<void> {
  await store.catalog[kind].save([record]);
  await store.publish([{ type: 'staff_data_changed', topic: 'catalog' }]);
}

async function isRecordInUse(store: Repositories, kind: CatalogKind, id: string): Promise<boolean> {
  const matches = await store.matches.list({ ...getUsageFilter(kind, id), limit: 1 });
  if (matches.length > 0) return true;
  switch (kind) {
    case 'stadiums':
      return (await store.catalog.teams.list({})).some((team) => team.homeStadiumId === id);
    case 'teams':
      return (await store.users.list({})).some((user) => user.excludedTeamIds.includes(id));
    case 'competitions':
      return false;
  }
}

export async function listRecords<Kind extends CatalogKind>(
  { store }: SystemContext,
  kind: Kind,
): Promise<CatalogRecordByKind[Kind][]> {
  const records = await store.catalog[kind].list({});
  return records.sort((first, second) => nameCollator.compare(first.name, second.name));
}

export async function createRecord<Kind extends CatalogKind>(
  { store }: SystemContext,
  kind: Kind,
  record: CatalogRecordByKind[Kind],
): Promise<CatalogRecordByKind[Kind]> {
  await validateRecord(store, record, Object.keys(record));
  await saveRecord(store, kind, record);
  return record;
}

export async function updateRecord<Kind extends CatalogKind>(
  context: SystemContext,
  kind: Kind,
  id: string,
  patch: Partial<CatalogRecordByKind[Kind]>,
): Promise<CatalogRecordByKind[Kind]> {
  const { store } = context;
  const storedRecord = requireFirst(await store.catalog[kind].lock([id]));
  const fields = listChangedFields(storedRecord, patch);
  if (fields.length === 0) return storedRecord;

  const record = applyPatch(storedRecord, patch);
  await validateRecord(store, record, fields);
  await saveRecord(store, kind, record);
  if (fields.some((field) => !STAFF_ONLY_FIELDS.includes(field))) {
    const matches = await store.matches.list(getUsageFilter(kind, id));
    const crews = await lockCrews(
      context,
      matches.map((match) => match.id),
    );
    await commitCrewChanges(context, crews.map(markCrewAffected));
  }
  return record;
}

export async function removeRecord(
  { store }: SystemContext,
  kind: CatalogKind,
  id: string,
): Promise<'deleted' | 'archived'> {
  const record = requireFirst<CatalogRecordByKind[CatalogKind]>(
    await store.catalog[kind].lock([id]),
  );
  if (await isRecordInUse(store, kind, id)) {
    await saveRecord(store, kind, { ...record, archived: true });
    return 'archived';
  }
  await store.catalog[kind].delete(id);
  await store.publish([{ type: 'staff_data_changed', topic: 'catalog' }]);
  return 'deleted';
}
