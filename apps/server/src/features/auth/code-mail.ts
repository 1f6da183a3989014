import { CODE_LIFETIME_MS } from '@centrespot/domain/auth/one-time-code';
import type { OneTimeCodeRecord } from '@centrespot/domain/auth/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { addDuration } from '@centrespot/domain/common/time';
import { getRetryTime, MAIL_LEASE_MS } from '@centrespot/domain/mail/retry';
import { buildCodeMail } from '@centrespot/domain/mail/system-mail';
import type { UserRecord } from '@centrespot/domain/users/types';
import { renderMail } from '../../mail/render-mail';
import type { Services } from '../../services';
import { attemptDelivery } from '../mail/attempt-delivery';
import { generateCode, hashCode } from './code-hash';

const BATCH_SIZE = 12;

function claimDueRecords({ store, clock }: Services): Promise<OneTimeCodeRecord[]> {
  return store.runTransaction(async ({ codes }) => {
    const now = clock.getNow();
    const records = (await codes.lockDueMail(now, BATCH_SIZE)).map((record) => ({
      ...record,
      mailDueAt: addDuration(now, MAIL_LEASE_MS),
      mailAttemptCount: record.mailAttemptCount + 1,
    }));
    await codes.save(records);
    return records;
  });
}

/** Returns false, and writes nothing, if the code was used or requested again since the claim. */
function updateClaimedRecord(
  { store }: Services,
  claim: OneTimeCodeRecord,
  patch: Partial<OneTimeCodeRecord>,
): Promise<boolean> {
  return store.runTransaction(async ({ codes }) => {
    const record = await codes.lock(claim.email);
    const isSameClaim =
      record?.mailAttemptCount === claim.mailAttemptCount &&
      record.requestTimes.join() === claim.requestTimes.join();
    if (isSameClaim) await codes.save([{ ...record, ...patch }]);
    return isSameClaim;
  });
}

async function mailCode(
  services: Services,
  claim: OneTimeCodeRecord,
  user: UserRecord,
): Promise<void> {
  const { clock, settings } = services;
  const updateRecord = (patch: Partial<OneTimeCodeRecord>): Promise<boolean> =>
    updateClaimedRecord(services, claim, patch);
  if (!user.active || clock.getNow() >= claim.expiresAt) {
    await updateRecord({ mailDueAt: null });
    return;
  }

  // The hash is stored first, so that the code works from the moment it can be read.
  const code = generateCode();
  if (!(await updateRecord({ codeHash: await hashCode(code) }))) return;
  const { association } = settings;
  const content = buildCodeMail(code, claim.purpose, user.language ?? association.language);
  const startedAt = clock.getNow();
  const { outcome } = await attemptDelivery(
    services,
    renderMail(claim.email, content, association),
    (mailDueAt) => updateRecord({ mailDueAt }),
  );

  const now = clock.getNow();
  await updateRecord({
    mailDueAt: outcome === 'deferred' ? getRetryTime(claim.mailAttemptCount, startedAt) : null,
    expiresAt: outcome === 'sent' ? addDuration(now, CODE_LIFETIME_MS) : claim.expiresAt,
  });
}

/** Mails one batch of requested codes. Each attempt generates its own code, so no queue holds one. */
export async function sendDueCodeMail(services: Services): Promise<boolean> {
  const claims = await claimDueRecords(services);
  if (claims.length === 0) return false;
  const userById = indexById(
    await services.store.users.list({ ids: claims.map(({ userId }) => userId) }),
  );
  await Promise.all(
    claims.map((claim) => mailCode(services, claim, getRequired(userById, claim.userId))),
  );
  return true;
}
