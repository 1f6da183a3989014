import type { CrewRole, CrewSlotSummary } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { EligibilityProblem } from '../eligibility/types';
import type { MatchView } from '../matches/types';
import type { PickReason } from '../proposals/types';

export interface SlotKey {
  matchId: string;
  role: CrewRole;
}

export interface DraftKey extends SlotKey {
  refereeId: string;
}

/** An appointment that staff are planning. Referees cannot see it. A slot has at most one. */
export interface Draft extends DraftKey {
  /** `proposalId` and `reason` are null for a draft that staff placed. */
  proposalId: string | null;
  reason: PickReason | null;
  createdBy: string;
  createdAt: Timestamp;
}

/** Why a draft cannot be sent. Unlike an `EligibilityProblem`, it cannot be overridden. */
export type DraftBlocker = 'match_closed' | 'slot_taken' | 'referee_inactive' | 'referee_in_crew';

/** A draft as judged now. */
export interface ReviewedDraft extends Draft {
  fullName: string;
  blocker: DraftBlocker | null;
  /** Empty when there is a `blocker`. */
  problems: EligibilityProblem[];
}

export interface BoardSlot {
  role: CrewRole;
  /** The active assignment, or else the latest one. */
  assignment: CrewSlotSummary | null;
  draft: ReviewedDraft | null;
  /** Whether a draft can be placed: the match is upcoming and nobody holds the role. */
  isOpen: boolean;
}

export interface BoardMatch extends MatchView {
  /** In role order: the roles that the competition needs, and any other that is in use. */
  slots: BoardSlot[];
}

export interface Board {
  /** In kick-off order. A cancelled or postponed match is listed only while it has drafts. */
  matches: BoardMatch[];
  /** Whether the query has more than `MAX_BOARD_MATCHES` matches, of which these are the first. */
  isTruncated: boolean;
  /** The latest proposal for any of `matches`, so that progress and Undo survive a reload. */
  proposalId: string | null;
}

/** A draft with the match fields that name it in a list. */
export interface DraftLine extends ReviewedDraft {
  homeTeam: string;
  awayTeam: string;
  kickoffAt: Timestamp;
}

export interface SendSummary {
  readyDrafts: DraftLine[];
  /** These have `problems`, and are sent only with an override. */
  warnedDrafts: DraftLine[];
  /** These have a `blocker`. */
  blockedDrafts: DraftLine[];
  /** The open slots that have no draft. */
  emptySlotCount: number;
}

export interface SendResult {
  offerCount: number;
  matchCount: number;
  refereeCount: number;
  /** The requested drafts that stay on the board: blocked, or with a problem not overridden. */
  unsentDrafts: DraftLine[];
  /** The requested drafts that someone else had changed, cleared or sent in the meantime. */
  missingDraftCount: number;
}

export interface Round {
  /** The `round` of its matches. */
  name: string;
  matchCount: number;
  firstKickoffAt: Timestamp;
  lastKickoffAt: Timestamp;
  /** The needed roles of its upcoming matches that have no active assignment. */
  openSlotCount: number;
}

export interface CompetitionRounds {
  /** In playing order. */
  rounds: Round[];
  /** The round to open: that of the next match with an open slot, the next match, or the last. */
  currentRound: string | null;
}
