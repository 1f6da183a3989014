import { CREW_ROLES } from '../assignments/types';
import type { CreateCompetitionInput, CreateStadiumInput, CreateTeamInput } from './schemas';
import type { Competition, Stadium, Team } from './types';

export function buildStadium(id: string, input: CreateStadiumInput): Stadium {
  return { ...input, id, archived: false };
}

export function buildTeam(id: string, input: CreateTeamInput): Team {
  return { ...input, id, archived: false, homeStadiumId: input.homeStadiumId ?? null };
}

export function buildCompetition(id: string, input: CreateCompetitionInput): Competition {
  const { roles = [...CREW_ROLES], minimumCategories = {} } = input;
  return { ...input, id, archived: false, roles, minimumCategories };
}
