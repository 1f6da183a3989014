import {
  isCodeUsable,
  recordCodeAttempt,
  recordCodeRequest,
} from '@centrespot/domain/auth/one-time-code';
import type { OneTimeCodeRecord } from '@centrespot/domain/auth/types';
import type { Services, SystemContext } from '../../services';
import { verifyCodeHash } from './code-hash';

export type CodeSubject = Pick<OneTimeCodeRecord, 'email' | 'userId' | 'purpose'>;

export async function requestCode(
  { store, now }: SystemContext,
  subject: CodeSubject,
): Promise<void> {
  const previous = await store.codes.lock(subject.email);
  await store.codes.save([recordCodeRequest(previous, subject, now)]);
  await store.publish([{ type: 'code_requested' }]);
}

/** Counts an attempt, and returns the hash to compare with if the subject has a usable code. */
async function beginAttempt(
  { store, now }: SystemContext,
  subject: CodeSubject,
): Promise<string | null> {
  const record = await store.codes.lock(subject.email);
  if (record?.userId !== subject.userId || record.purpose !== subject.purpose) return null;
  await store.codes.save([recordCodeAttempt(record, now)]);
  return isCodeUsable(record, now) ? record.codeHash : null;
}

/**
 * Returns whether `code` is the subject's current code, and invalidates it if so.
 * The slow hash runs between two short transactions, so that it occupies no database connection.
 */
export async function consumeCode(
  { store, clock }: Services,
  subject: CodeSubject,
  code: string,
): Promise<boolean> {
  const codeHash = await store.runTransaction((transaction) =>
    beginAttempt({ store: transaction, now: clock.getNow() }, subject),
  );
  if (codeHash === null || !(await verifyCodeHash(code, codeHash))) return false;

  return store.runTransaction(async ({ codes }) => {
    // A concurrent request may have used or replaced the code.
    const isCurrent = (await codes.lock(subject.email))?.codeHash === codeHash;
    if (isCurrent) await codes.delete(subject.email);
    return isCurrent;
  });
}
