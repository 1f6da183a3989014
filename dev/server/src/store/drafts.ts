import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import { getDraftId, getSlotId } from '@centrespot/domain/board/keys';
import type { Draft } from '@centrespot/domain/board/types';
import { canOfferMatch } from '@centrespot/domain/matches/lifecycle';
import type { DraftFilter, DraftRepository } from '@centrespot/server/store/rounds';
import { isEqualTo, isOneOf } from './conditions';
import type { MemoryDatabase } from './memory-database';
import { getReferencedRow, type SharedTables } from './tables';

export function createDraftRepository(
  database: MemoryDatabase,
  { matches, competitions, assignments }: SharedTables,
): DraftRepository {
  const drafts = database.createTable<Draft>(getSlotId);

  function toPredicate({
    matchIds,
    keys,
    proposalId,
    kickoffBefore,
  }: DraftFilter): (draft: Draft) => boolean {
    const draftIds = keys && new Set(keys.map(getDraftId));
    return (draft) =>
      isOneOf(draft.matchId, matchIds) &&
      isEqualTo(draft.proposalId, proposalId) &&
      (draftIds === undefined || draftIds.has(getDraftId(draft))) &&
      (kickoffBefore === undefined ||
        getReferencedRow(matches, draft.matchId).kickoffAt < kickoffBefore);
  }

  return {
    lock: () => Promise.resolve(),

    list: async (filter) => drafts.select(toPredicate(filter)),

    async listOpen(now) {
      const holders = assignments.select(
        (assignment) => assignment.kickoffAt > now && isAssignmentActive(assignment, now),
      );
      const heldSlotIds = new Set(holders.map(getSlotId));
      return drafts
        .select((draft) => !heldSlotIds.has(getSlotId(draft)))
        .flatMap(({ matchId, role, refereeId }) => {
          const match = getReferencedRow(matches, matchId);
          if (!canOfferMatch(match, now)) return [];
          const { season } = getReferencedRow(competitions, match.competitionId);
          return { matchId, role, refereeId, kickoffAt: match.kickoffAt, season, isDraft: true };
        });
    },

    save: async (records) => drafts.save(records),

    delete: async (filter) => drafts.delete(toPredicate(filter)).length,
  };
}
