import type { VerifyCodeInput } from '@centrespot/domain/auth/schemas';
import { createFieldError } from '@centrespot/domain/common/errors';
import type { User, UserRecord } from '@centrespot/domain/users/types';
import type { Services, UseCaseContext } from '../../services';
import { consumeCode, requestCode } from '../auth/one-time-codes';
import { saveUserPatch } from './save-user-patch';
import { validateUser } from './validate-user';

export async function requestEmailChange(context: UseCaseContext, email: string): Promise<void> {
  const { store, actor } = context;
  if (email === actor.email) throw createFieldError('email', 'emailUnchanged');
  await validateUser(store, { ...actor, email });
  await requestCode(context, { email, userId: actor.id, purpose: 'email_change' });
}

export async function confirmEmailChange(
  services: Services,
  actor: UserRecord,
  { email, code }: VerifyCodeInput,
): Promise<User> {
  const isMatch = await consumeCode(
    services,
    { email, userId: actor.id, purpose: 'email_change' },
    code,
  );
  // A 401 would make the app sign the user out.
  if (!isMatch) throw createFieldError('code', 'wrongCode');
  return services.store.runTransaction((store) =>
    saveUserPatch({ store, actor, now: services.clock.getNow() }, actor, { email }),
  );
}
