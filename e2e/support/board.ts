import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { Department, TestUser } from '@centrespot/server/test/department';
import { SATURDAY, SUNDAY, toKickoff } from '@centrespot/server/test/rounds';
import type { Page } from '@playwright/test';

/** Creates matches between distinct teams, alternately on `SATURDAY` and `SUNDAY`. */
export async function createWeekendMatches(department: Department, matchCount: number) {
  const { id: competitionId } = await department.createCompetition();
  const { id: stadiumId } = await department.createStadium();
  return Promise.all(
    Array.from({ length: matchCount }, (_value, index) => {
      const kickoffAt = toKickoff(index % 2 === 0 ? SATURDAY : SUNDAY);
      return department.createMatch({ competitionId, stadiumId, kickoffAt });
    }),
  );
}

export function createReferees(
  department: Department,
  refereeCount: number,
  fields?: Parameters<Department['createReferee']>[0],
) {
  return Promise.all(Array.from({ length: refereeCount }, () => department.createReferee(fields)));
}

export function blockDay(referee: TestUser, startDate: string) {
  return referee.api.call(availabilityEndpoints.createBlock, {
    params: { id: referee.id },
    body: { startDate },
  });
}

export function getSlots(page: Page, role: string) {
  return page.getByRole('button', { name: new RegExp(`^${role}, `) });
}
