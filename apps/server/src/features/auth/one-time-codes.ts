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

/**
 * Returns whether `code` is the subject's current code, and invalidates it if so.
 * It runs in a transaction of its own, so that a failure is counted although the request fails.
 */
export function consumeCode(
  { store, clock }: Services,
  subject: CodeSubject,
  code: string,
): Promise<boolean> {
  return store.runTransaction(async ({ codes }) => {
    const now = clock.getNow();
    const record = await codes.lock(subject.email);
    if (record?.userId !== subject.userId || record.purpose !== subject.purpose) return false;

    const attemptedRecord = recordCodeAttempt(record, now);
    const isMatch =
      record.codeHash !== null &&
      isCodeUsable(record, now) &&
      (await verifyCodeHash(code, record.codeHash));
    await (isMatch ? codes.delete(record.email) : codes.save([attemptedRecord]));
    return isMatch;
  });
}
