import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import {
  buildProposalRecord,
  PROPOSAL_LEASE_MS,
} from '@centrespot/domain/proposals/proposal-record';
import { expect, vi } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import {
  createBlock,
  createSoloMatch,
  listDrafts,
  placeDraft,
  proposeCrews,
  SATURDAY,
} from '../../../test/rounds';
import type { TestServer } from '../../../test/test-server';
import { ProposalQueue } from './proposal-queue';
import { runProposal } from './run-proposal';

const { getProposal, discardProposal } = proposalEndpoints;

/** Stores a running proposal that no process is working on yet. */
async function saveRunningProposal(
  { admin }: Department,
  server: TestServer,
  match: { id: string },
) {
  const record = buildProposalRecord(
    crypto.randomUUID(),
    { matchIds: [match.id] },
    admin.id,
    server.clock.getNow(),
  );
  await server.store.proposals.save(record);
  return record;
}

/** Runs `action` once, after a proposal has read its matches and referees and before it solves. */
function runDuringProposal({ store }: TestServer, action: () => Promise<unknown>) {
  const { listFixtures } = store.roster;
  vi.spyOn(store.roster, 'listFixtures').mockImplementationOnce(async (filter, now) => {
    await action();
    return listFixtures(filter, now);
  });
}

const workerOptions = { signal: new AbortController().signal, onProgress: () => undefined };

test('a pick who becomes unavailable during the run is replaced', async ({
  department,
  server,
}) => {
  const near = await department.createReferee({ homeLat: 53.4, homeLng: -2.9 });
  const far = await department.createReferee({ homeLat: 51.5, homeLng: 0 });
  runDuringProposal(server, () => createBlock(department, near, { startDate: SATURDAY }));

  await proposeCrews(department, [await createSoloMatch(department)]);

  expect(await listDrafts(department)).toMatchObject([{ refereeId: far.id }]);
});

test('a draft that staff place during the run is kept', async ({ department, server }) => {
  await department.createReferee();
  const assistant = await department.createReferee({ duties: ['assistant'] });
  const match = await createSoloMatch(department);
  runDuringProposal(server, () => placeDraft(department, match, assistant));

  const { slots } = await proposeCrews(department, [match]);

  expect(slots).toMatchObject([{ outcome: 'kept', refereeId: assistant.id }]);
});

test('two proposals at once do not draft one referee into a clash', async ({
  department,
  server,
}) => {
  await department.createReferee();
  await department.createReferee();
  const records = [
    await saveRunningProposal(department, server, await createSoloMatch(department)),
    await saveRunningProposal(department, server, await createSoloMatch(department)),
  ];

  await Promise.all(records.map((record) => runProposal(server.services, record, workerOptions)));

  expect(await listDrafts(department)).toMatchObject([{ problems: [] }, { problems: [] }]);
});

test('a proposal cancelled through another process leaves no drafts', async ({
  department,
  server,
}) => {
  await department.createReferee();
  const record = await saveRunningProposal(department, server, await createSoloMatch(department));
  const params = { id: record.id };
  runDuringProposal(server, () => department.admin.api.call(discardProposal, { params }));

  await runProposal(server.services, record, workerOptions);

  expect(await department.admin.api.call(getProposal, { params })).toMatchObject({
    status: 'failed',
    failure: 'cancelled',
  });
  expect(await listDrafts(department)).toEqual([]);
});

test.for([
  { elapsedMs: PROPOSAL_LEASE_MS - 1, status: 'running' },
  { elapsedMs: PROPOSAL_LEASE_MS, status: 'failed' },
])(
  'a proposal whose process died is $status after $elapsedMs ms',
  async ({ elapsedMs, status }, { department, server }) => {
    const { id } = await saveRunningProposal(department, server, await createSoloMatch(department));

    server.clock.advanceBy(elapsedMs);

    expect(await department.admin.api.call(getProposal, { params: { id } })).toMatchObject({
      status,
    });
  },
);

test('a shutdown stores its running proposal as interrupted', async ({ department, server }) => {
  const record = await saveRunningProposal(department, server, await createSoloMatch(department));
  const queue = new ProposalQueue(server.services);
  queue.addProposal(record);

  await queue.close();

  expect(await server.store.proposals.get(record.id)).toMatchObject({
    status: 'failed',
    failure: 'interrupted',
  });
});
