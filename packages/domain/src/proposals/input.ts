import type { CrewRole } from '../assignments/types';
import type { Competition, Stadium } from '../catalog/types';
import type { SlotMatch } from '../eligibility/judge';
import type { Schedules } from '../eligibility/schedules';
import type { Fixture, RefereeProfile, RosterEntry } from '../fairness/season';

export interface ProposalMatch extends SlotMatch, Pick<Competition, 'minimumCategories'> {
  stadium: Pick<Stadium, 'lat' | 'lng'>;
  /** The roles to fill, in role order. */
  openRoles: CrewRole[];
  /** The referees who declined the match or were released from it. */
  declinedIds: string[];
}

/** What decides whether a pick is allowed. Drafts that stay count as assignments throughout. */
export interface ProposalConstraints {
  /** In kick-off order. */
  matches: ProposalMatch[];
  /** The active referees. */
  referees: RefereeProfile[];
  schedules: Schedules;
  /** The zone whose days `allowSameDay` refers to. */
  timeZone: string;
  allowSameDay: boolean;
}

/** All that a proposal depends on, as data that can be copied to a worker thread. */
export interface ProposalInput extends Omit<ProposalConstraints, 'referees'> {
  roster: readonly RosterEntry[];
  /** The season's matches of every team in `matches`, ordered by kick-off and id. */
  fixtures: Fixture[];
}
