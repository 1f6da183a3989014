import type { Team } from '../catalog/types';
import type { User } from '../users/types';
import type { Load, RoleGroup } from './role-groups';

export interface RefereeFairness extends Pick<User, 'id' | 'fullName' | 'category' | 'active'> {
  /** The role groups that the referee has held in the competition or qualifies for. */
  roleGroups: RoleGroup[];
  load: Load;
  /** A row of the heat map. A team that the referee has not had is absent. */
  loadByTeamId: Record<string, Load>;
}

/** How evenly one role group is shared among the referees who have it in `roleGroups`. */
export interface LoadSpread {
  roleGroup: RoleGroup;
  refereeCount: number;
  min: number;
  max: number;
  mean: number;
  /** Of the population. */
  standardDeviation: number;
  /** The most matches that one referee has with one team. */
  maxTeamCount: number;
  /** How often a team has the same official in this role group in two matches running. */
  consecutiveCount: number;
}

export interface Fairness {
  /** Scheduled and completed matches. */
  matchCount: number;
  /** By name. */
  teams: Pick<Team, 'id' | 'name' | 'shortName'>[];
  /** Highest total load first. Referees who qualify but have no match are included. */
  referees: RefereeFairness[];
  /** One per role group that has any referee. */
  spreads: LoadSpread[];
}
