import type { VerifyCodeInput } from '@centrespot/domain/auth/schemas';
import type { SignInResult } from '@centrespot/domain/auth/types';
import { DomainError } from '@centrespot/domain/common/errors';
import { toUser } from '@centrespot/domain/users/user-record';
import type { Services } from '../../services';
import type { Repositories } from '../../store/store';
import { consumeCode, requestCode, type CodeSubject } from './one-time-codes';
import { createSession } from './sessions';

async function getSignInSubject(store: Repositories, email: string): Promise<CodeSubject> {
  const [user] = await store.users.list({ emails: [email], active: true });
  if (!user) throw new DomainError('not_registered');
  return { email, userId: user.id, purpose: 'sign_in' };
}

export async function requestSignInCode({ store, clock }: Services, email: string): Promise<void> {
  const subject = await getSignInSubject(store, email);
  await store.runTransaction((transaction) =>
    requestCode({ store: transaction, now: clock.getNow() }, subject),
  );
}

export async function signIn(services: Services, input: VerifyCodeInput): Promise<SignInResult> {
  const { store, clock } = services;
  const subject = await getSignInSubject(store, input.email);
  if (!(await consumeCode(services, subject, input.code))) throw new DomainError('wrong_code');

  return store.runTransaction(async (transaction) => {
    // The lock orders this after a concurrent deactivation, which would miss the new session.
    const [user] = await transaction.users.lock([subject.userId]);
    if (!user?.active) throw new DomainError('not_registered');
    const context = { store: transaction, now: clock.getNow() };
    return { token: await createSession(context, user.id, input.deviceName), user: toUser(user) };
  });
}
