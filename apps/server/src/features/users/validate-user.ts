import { assertCoordinatePair } from '@centrespot/domain/catalog/coordinates';
import { DomainError, type FieldErrors } from '@centrespot/domain/common/errors';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { Repositories } from '../../store/store';
import type { UserFilter } from '../../store/users';

/** Checks what a schema cannot: the coordinate pair and the two unique fields. */
export async function validateUser(store: Repositories, user: UserRecord): Promise<void> {
  assertCoordinatePair(user, ['homeLat', 'homeLng']);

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
