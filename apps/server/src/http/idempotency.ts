import { createFieldError } from '@centrespot/domain/common/errors';
import { DAY_MS } from '@centrespot/domain/common/time';
import { hashSha256 } from '../secrets';
import type { UseCaseContext } from '../services';

export const IDEMPOTENCY_KEY_LIFETIME_MS = DAY_MS;

/**
 * Runs `command` once per user and `key`, and returns the stored response for a repeat.
 * The record is written in the command's transaction, so a failed command leaves the key unused.
 */
export async function runIdempotently<Result>(
  { store, actor, now }: UseCaseContext,
  key: string,
  request: unknown,
  command: () => Promise<Result>,
): Promise<Result> {
  const keyHash = hashSha256(`${actor.id}:${key}`);
  const requestHash = hashSha256(JSON.stringify(request));
  const record = await store.idempotencyKeys.lock(keyHash);
  if (record) {
    if (record.requestHash !== requestHash) {
      throw createFieldError('Idempotency-Key', 'idempotencyKeyReused');
    }
    return record.response as Result;
  }
  const response = await command();
  await store.idempotencyKeys.insert({ keyHash, requestHash, response, createdAt: now });
  return response;
}
