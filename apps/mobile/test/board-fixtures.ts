import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { Board, BoardMatch, BoardSlot, ReviewedDraft } from '@centrespot/domain/board/types';
import type { Candidate } from '@centrespot/domain/candidates/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import {
  buildTestMatchView,
  buildTestUser,
  createTestId,
  KICKOFF,
  NOW,
} from '@centrespot/domain/test/builders';
import { TestApp } from './test-app';

export const MATCH = buildTestMatchView();

/** `MATCH` with one slot: an open one for the main referee, unless `slotFields` say otherwise. */
export function buildBoardMatch(slotFields: Partial<BoardSlot> = {}): BoardMatch {
  return {
    ...MATCH,
    slots: [{ role: 'main', assignment: null, draft: null, isOpen: true, ...slotFields }],
  };
}

export function buildBoard(fields: Partial<Board> = {}): Board {
  return { matches: [buildBoardMatch()], isTruncated: false, proposalId: null, ...fields };
}

export function buildDraft(fields: Partial<ReviewedDraft> = {}): ReviewedDraft {
  return {
    matchId: MATCH.id,
    role: 'main',
    refereeId: createTestId(),
    fullName: 'Jo Quill',
    proposalId: null,
    reason: null,
    blocker: null,
    problems: [],
    createdBy: createTestId(),
    createdAt: NOW,
    ...fields,
  };
}

export function buildCandidate(fields: Partial<Candidate> = {}): Candidate {
  const teamFacts = { matchCount: 0, lastKickoffAt: null, isConsecutive: false };
  return {
    id: createTestId(),
    fullName: 'Jo Quill',
    category: 'first',
    active: true,
    facts: {
      seasonLoad: { main: 0, assistant: 0, fourth: 0 },
      homeTeam: teamFacts,
      awayTeam: teamFacts,
      distanceKm: null,
    },
    problems: [],
    nearbyMatches: [],
    crewSlot: null,
    hasDeclined: false,
    ...fields,
  };
}

/** An assigner's app, not yet launched, whose next match to appoint is at `KICKOFF`. */
export function createBoardApp(boardFields: Partial<Board> = {}) {
  const app = new TestApp({ user: buildTestUser({ role: 'assigner' }) });
  app.server.setResult(catalogEndpoints.competitions.list, { items: [] });
  app.server.setResult(boardEndpoints.getBoardStart, { kickoffAt: KICKOFF });
  app.server.setResult(boardEndpoints.getBoard, buildBoard(boardFields));
  return app;
}
