import { randomUUID } from 'node:crypto';
import { getLocalDate, getShiftedDate } from '@centrespot/domain/availability/local-date';
import { buildPeriod } from '@centrespot/domain/availability/period';
import type { AvailabilityBlockInput } from '@centrespot/domain/availability/schemas';
import type {
  AvailabilityBlock,
  AvailabilityBlockView,
} from '@centrespot/domain/availability/types';
import { createFieldError, DomainError, requireFirst } from '@centrespot/domain/common/errors';
import type { SystemContext, UseCaseContext } from '../../services';
import { attachCoveredAssignments } from './block-views';

export const MAX_BLOCKS_PER_REFEREE = 200;

/** Someone else's availability is a 404 for a referee, like someone else's assignment. */
function assertCanManage({ actor }: UseCaseContext, refereeId: string): void {
  if (actor.role === 'referee' && actor.id !== refereeId) throw new DomainError('not_found');
}

async function listCurrentBlocks(
  { store, now }: SystemContext,
  refereeId: string,
): Promise<AvailabilityBlock[]> {
  const filter = { refereeIds: [refereeId], endDateFrom: getShiftedDate(now, -1) };
  const blocks = await store.availability.list(filter);
  return blocks.filter(
    ({ endDate, timeZone }) => endDate === null || endDate >= getLocalDate(now, timeZone),
  );
}

/** An offer takes the same lock, so it either sees a new block or is listed as covered by it. */
async function lockReferee(context: UseCaseContext, refereeId: string): Promise<void> {
  assertCanManage(context, refereeId);
  const user = requireFirst(await context.store.users.lock([refereeId]));
  if (user.role !== 'referee') throw new DomainError('not_found');
  if (user.anonymisedAt !== null) throw new DomainError('user_anonymised');
}

async function saveBlock(
  context: UseCaseContext,
  block: AvailabilityBlock,
): Promise<AvailabilityBlockView> {
  await context.store.availability.save([block]);
  await context.store.publish([{ type: 'staff_data_changed', topic: 'availability' }]);
  return requireFirst(await attachCoveredAssignments(context, block.refereeId, [block]));
}

export async function listBlocks(
  context: UseCaseContext,
  refereeId: string,
): Promise<AvailabilityBlockView[]> {
  assertCanManage(context, refereeId);
  requireFirst(await context.store.users.list({ ids: [refereeId], roles: ['referee'] }));
  return attachCoveredAssignments(context, refereeId, await listCurrentBlocks(context, refereeId));
}

export async function createBlock(
  context: UseCaseContext,
  refereeId: string,
  input: AvailabilityBlockInput,
  defaultTimeZone: string,
): Promise<AvailabilityBlockView> {
  await lockReferee(context, refereeId);
  const period = buildPeriod(input, defaultTimeZone, context.now);
  const currentBlocks = await listCurrentBlocks(context, refereeId);
  if (currentBlocks.length >= MAX_BLOCKS_PER_REFEREE) {
    throw createFieldError('startDate', 'tooManyBlocks', { max: MAX_BLOCKS_PER_REFEREE });
  }
  return saveBlock(context, {
    ...period,
    id: randomUUID(),
    refereeId,
    note: input.note ?? null,
    createdBy: context.actor.id,
    createdAt: context.now,
  });
}

export async function replaceBlock(
  context: UseCaseContext,
  blockId: string,
  input: AvailabilityBlockInput,
): Promise<AvailabilityBlockView> {
  const block = requireFirst(await context.store.availability.list({ ids: [blockId] }));
  await lockReferee(context, block.refereeId);
  const period = buildPeriod(input, block.timeZone, context.now);
  return saveBlock(context, { ...block, ...period, note: input.note ?? null });
}

export async function deleteBlock(context: UseCaseContext, blockId: string): Promise<void> {
  const { store } = context;
  const block = requireFirst(await store.availability.list({ ids: [blockId] }));
  assertCanManage(context, block.refereeId);
  await store.availability.delete({ ids: [blockId] });
  await store.publish([{ type: 'staff_data_changed', topic: 'availability' }]);
}
