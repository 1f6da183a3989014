import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import { describe, expect } from 'vitest';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import { createBlock, SATURDAY, SUNDAY, toKickoff } from '../../../test/rounds';
import { MAX_BLOCKS_PER_REFEREE } from './blocks';

const { listBlocks, replaceBlock, deleteBlock } = availabilityEndpoints;

describe('marking a day', () => {
  test('defaults to one whole day in the zone of the association', async ({ department }) => {
    const referee = await department.createReferee();
    const params = { id: referee.id };

    await referee.api.call(availabilityEndpoints.createBlock, {
      params,
      body: { startDate: SATURDAY },
    });

    const { blocks } = await department.admin.api.call(listBlocks, { params });
    expect(blocks).toMatchObject([
      { startDate: SATURDAY, endDate: SATURDAY, startTime: null, timeZone: 'Europe/London' },
    ]);
  });

  test('lists the assignments that it covers without withdrawing them', async ({ department }) => {
    const { referee, assignment } = await department.createAcceptedAssignment({
      kickoffAt: toKickoff(SATURDAY),
    });
    await department.sendOffer(
      await department.createMatch({ kickoffAt: toKickoff(SUNDAY) }),
      referee,
    );

    const block = await createBlock(department, referee, { startDate: SATURDAY });

    expect(block.coveredAssignments).toMatchObject([{ id: assignment.id, status: 'accepted' }]);
  });

  test('tells open staff screens to reload', async ({ department }) => {
    const referee = await department.createReferee();
    const client = await openEventClient(department.admin.api);

    await createBlock(department, referee, { startDate: SATURDAY });

    await expect
      .poll(() => client.events)
      .toContainEqual({ type: 'invalidate', topic: 'availability' });
  });

  test('is refused once the referee has the maximum of blocks', async ({ department, server }) => {
    const referee = await department.createReferee();
    const { coveredAssignments, ...block } = await createBlock(department, referee, {
      startDate: SATURDAY,
    });
    await server.store.availability.save(
      Array.from({ length: MAX_BLOCKS_PER_REFEREE - 1 }, () => ({
        ...block,
        id: crypto.randomUUID(),
      })),
    );

    await expect(createBlock(department, referee, { startDate: SUNDAY })).rejects.toThrow(
      'at most 200',
    );
  });
});

test('a block leaves the list when its last day has ended', async ({ department, server }) => {
  const referee = await department.createReferee();
  await createBlock(department, referee, { startDate: SATURDAY });
  await createBlock(department, referee, { startDate: SUNDAY });

  server.clock.setNow(toKickoff(SUNDAY, '00:00'));

  const { blocks } = await referee.api.call(listBlocks, { params: { id: referee.id } });
  expect(blocks).toMatchObject([{ startDate: SUNDAY }]);
});

test('a referee can narrow a block that staff entered', async ({ department }) => {
  const referee = await department.createReferee();
  const { id } = await createBlock(department, referee, { startDate: SATURDAY });
  const body = { startDate: SATURDAY, startTime: '09:00', endTime: '12:00', note: 'Exam' };

  await referee.api.call(replaceBlock, { params: { id }, body });

  const { blocks } = await referee.api.call(listBlocks, { params: { id: referee.id } });
  expect(blocks).toMatchObject([{ id, ...body }]);
});

test('a deleted block is gone', async ({ department }) => {
  const referee = await department.createReferee();
  const { id } = await createBlock(department, referee, { startDate: SATURDAY });

  await referee.api.call(deleteBlock, { params: { id } });

  expect(await referee.api.call(listBlocks, { params: { id: referee.id } })).toEqual({
    blocks: [],
  });
});

test('another referee’s availability is a 404 on every route', async ({ department }) => {
  const owner = await department.createReferee();
  const { api } = await department.createReferee();
  const body = { startDate: SATURDAY };
  const block = await createBlock(department, owner, body);

  const responses = await Promise.all([
    api.request(listBlocks, { params: { id: owner.id } }),
    api.request(availabilityEndpoints.createBlock, { params: { id: owner.id }, body }),
    api.request(replaceBlock, { params: { id: block.id }, body }),
    api.request(deleteBlock, { params: { id: block.id } }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
