import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type { CreateCompetitionInput } from '@centrespot/domain/catalog/schemas';
import type { Competition } from '@centrespot/domain/catalog/types';
import type { User } from '@centrespot/domain/users/types';
import { CLUBS } from './clubs';
import type { DemoApi } from './demo-api';

interface Entrant {
  teamId: string;
  stadiumId: string;
}

export interface DemoCompetition extends Competition {
  entrants: Entrant[];
}

export type DemoCatalog = Record<'premier' | 'championship' | 'women' | 'cup', DemoCompetition>;

const DIVISION_SIZE = 8;

export async function createCatalog(
  api: DemoApi,
  admin: User,
  season: number,
): Promise<DemoCatalog> {
  async function createEntrant(
    name: string,
    shortName: string,
    stadiumId: string,
  ): Promise<Entrant> {
    const body = { name, shortName, homeStadiumId: stadiumId };
    const team = await api.callAs(admin, catalogEndpoints.teams.create, { body });
    return { teamId: team.id, stadiumId };
  }

  async function createCompetition(
    entrants: Entrant[],
    fields: Omit<CreateCompetitionInput, 'season'>,
  ): Promise<DemoCompetition> {
    const body = { ...fields, season };
    const competition = await api.callAs(admin, catalogEndpoints.competitions.create, { body });
    return { ...competition, entrants };
  }

  const men: Entrant[] = [];
  const women: Entrant[] = [];
  for (const [index, club] of CLUBS.entries()) {
    const { id, city } = await api.callAs(admin, catalogEndpoints.stadiums.create, {
      body: club.stadium,
    });
    men.push(await createEntrant(club.name, city, id));
    if (index % 2 === 0) women.push(await createEntrant(`${city} Women`, `${city} W`, id));
  }

  return {
    premier: await createCompetition(men.slice(0, DIVISION_SIZE), {
      name: 'Premier Division',
      minimumCategories: { main: 'first', assistant1: 'second', assistant2: 'second' },
    }),
    championship: await createCompetition(men.slice(DIVISION_SIZE), {
      name: 'Championship',
      roles: ['main', 'assistant1', 'assistant2'],
      minimumCategories: { main: 'second' },
    }),
    women: await createCompetition(women, { name: 'Women’s League' }),
    cup: await createCompetition(men, { name: 'Alderland Cup' }),
  };
}
