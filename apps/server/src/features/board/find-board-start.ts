import { listActiveCrew } from '@centrespot/domain/board/review';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { MatchListItem } from '@centrespot/domain/matches/types';
import type { SystemContext } from '../../services';
import { listMatchesWithCrews } from '../matches/read-matches';

const BATCH_SIZE = 200;

function hasOpenSlot(match: MatchListItem): boolean {
  const heldRoles = listActiveCrew(match).map(({ role }) => role);
  return match.competition.roles.some((role) => !heldRoles.includes(role));
}

export async function findBoardStart(
  context: SystemContext,
  competitionId: string | undefined,
): Promise<Timestamp | null> {
  const { now } = context;
  const filter = {
    competitionId,
    statuses: ['scheduled'] as const,
    kickoffFrom: now,
    limit: BATCH_SIZE,
  };
  let batch = await listMatchesWithCrews(context, filter);
  const nextKickoffAt = batch[0]?.kickoffAt ?? null;
  while (batch.length > 0) {
    const openMatch = batch.find(hasOpenSlot);
    if (openMatch) return openMatch.kickoffAt;
    batch = await listMatchesWithCrews(context, { ...filter, afterId: batch.at(-1)?.id });
  }
  return nextKickoffAt;
}
