import type { AuditEntry } from '@centrespot/domain/audit/types';
import { createTestId, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import { expect } from 'vitest';
import { describeStoreContract, saveMatch, saveUser } from './test/store-contract';

function buildEntry(fields: Partial<AuditEntry> = {}): AuditEntry {
  const references = { actorId: null, matchId: null, userId: null };
  const details = { role: 'main' } as const;
  return {
    id: createTestId(),
    action: 'offer_sent',
    occurredAt: NOW,
    details,
    ...references,
    ...fields,
  };
}

describeStoreContract('audit entries', (test) => {
  test('pages run in reverse insertion order, whatever the ids and times', async ({ store }) => {
    const [third, second, first] = [
      buildEntry(),
      buildEntry(),
      buildEntry({ occurredAt: KICKOFF }),
    ];

    await store.audit.append([first, second]);
    await store.audit.append([third]);

    expect(await store.audit.list({ limit: 2 })).toEqual([third, second]);
    expect(await store.audit.list({ afterId: second.id })).toEqual([first]);
  });

  test('list selects by match or by user', async ({ store }) => {
    const { id: matchId } = await saveMatch(store);
    const { id: userId } = await saveUser(store);
    const [matchEntry, userEntry] = [buildEntry({ matchId }), buildEntry({ userId })];

    await store.audit.append([matchEntry, userEntry]);

    expect(await store.audit.list({ matchId })).toEqual([matchEntry]);
    expect(await store.audit.list({ userId })).toEqual([userEntry]);
  });
});
