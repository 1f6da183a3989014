import { randomUUID } from 'node:crypto';
import { generateToken, hashSha256 } from '../../secrets';
import type { SystemContext } from '../../services';
import type { SessionFilter } from '../../store/sessions';
import type { Repositories } from '../../store/store';

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(
  { store, now }: SystemContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  await store.sessions.insert({
    id: randomUUID(),
    userId,
    tokenHash: hashSha256(token),
    deviceName: deviceName || null,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** Deletes the sessions and closes their event streams. Returns how many there were. */
export async function revokeSessions(store: Repositories, filter: SessionFilter): Promise<number> {
  const ids = await store.sessions.delete(filter);
  await store.publish([{ type: 'sessions_revoked', ids }]);
  return ids.length;
}
