import { buildMatch } from '@centrespot/domain/matches/match-record';
import type { CreateMatchInput } from '@centrespot/domain/matches/schemas';
import type { Match } from '@centrespot/domain/matches/types';
import { generateOrderedId } from '../../ordered-id';
import type { UseCaseContext } from '../../services';
import { appendAuditEntries } from '../timeline/audit-log';
import { assertMatchReferences } from './match-references';

/** Stores matches that have been validated. */
export async function insertMatches(
  context: UseCaseContext,
  matches: readonly Match[],
): Promise<void> {
  const { store, actor, now } = context;
  await store.matches.save(matches);
  await appendAuditEntries(
    store,
    matches.map(({ id }) => ({
      action: 'match_created',
      occurredAt: now,
      actorId: actor.id,
      matchId: id,
      userId: null,
      details: {},
    })),
  );
  await store.publish([{ type: 'staff_data_changed', topic: 'matches' }]);
}

export async function createMatch(
  context: UseCaseContext,
  input: CreateMatchInput,
): Promise<Match> {
  const match = buildMatch(generateOrderedId(), input, context.now);
  await assertMatchReferences(context.store, match);
  await insertMatches(context, [match]);
  return match;
}
