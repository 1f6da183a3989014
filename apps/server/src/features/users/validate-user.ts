import { assertCoordinatePair } from '@centrespot/domain/catalog/coordinates';
import { createFieldError, DomainError, type FieldErrors } from '@centrespot/domain/common/errors';
import { indexById } from '@centrespot/domain/common/lookup';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { Repositories } from '../../store/store';
import type { UserFilter } from '../../store/users';

async function assertTeamsExist(store: Repositories, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const teamById = indexById(await store.catalog.teams.list({ ids }));
  if (ids.some((id) => !teamById.has(id))) {
    throw createFieldError('excludedTeamIds', 'unknownRecord');
  }
}

/** Checks what a schema cannot: the coordinate pair, the excluded teams and the unique fields. */
export async function validateUser(store: Repositories, user: UserRecord): Promise<void> {
  assertCoordinatePair(user, ['homeLat', 'homeLng']);
  await assertTeamsExist(store, user.excludedTeamIds);

  async function matchesAnotherUser(filter: UserFilter): Promise<boolean> {
    return (await store.users.list(filter)).some(({ id }) => id !== user.id);
  }

  const fields: FieldErrors = {};
  if (await matchesAnotherUser({ emails: [user.email] })) fields.email = { key: 'emailTaken' };
  if (user.licenceNo !== null && (await matchesAnotherUser({ licenceNos: [user.licenceNo] }))) {
    fields.licenceNo = { key: 'licenceTaken' };
  }
  if (Object.keys(fields).length > 0) throw new DomainError('duplicate', { fields });
}
