import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { UpdateMatchInput } from '@centrespot/domain/matches/schemas';
import { describe, expect } from 'vitest';
import type { Department } from '../../../test/department';
import { test } from '../../../test/fixtures';
import { createBlock, placeDraft, SATURDAY, SUNDAY, toKickoff } from '../../../test/rounds';

function requestOffer(
  { admin }: Department,
  matchId: string,
  refereeId: string,
  overrideRefereeIds: string[] = [],
) {
  const body = { crew: [{ role: 'main' as const, refereeId }], overrideRefereeIds };
  return admin.api.request(crewEndpoints.sendCrew, { params: { id: matchId }, body });
}

function requestEdit({ admin }: Department, matchId: string, body: UpdateMatchInput) {
  return admin.api.request(matchEndpoints.updateMatch, { params: { id: matchId }, body });
}

describe('an offer', () => {
  test('is refused with every problem that the referee has', async ({ department }) => {
    const competition = await department.createCompetition({ minimumCategories: { main: 'fifa' } });
    const match = await department.createMatch({
      competitionId: competition.id,
      kickoffAt: toKickoff(SATURDAY),
    });
    const referee = await department.createReferee({
      duties: ['assistant'],
      excludedTeamIds: [match.awayTeamId],
    });
    await createBlock(department, referee, { startDate: SATURDAY });

    const response = await requestOffer(department, match.id, referee.id);

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'ineligible',
        warnings: [
          { kind: 'duty' },
          { kind: 'category' },
          { kind: 'excluded_team' },
          { kind: 'unavailable' },
        ],
      },
    });
  });

  test('records an overridden block without the referee’s note', async ({ department }) => {
    const match = await department.createMatch({ kickoffAt: toKickoff(SATURDAY) });
    const referee = await department.createReferee();
    await createBlock(department, referee, { startDate: SATURDAY, note: 'Hospital' });

    await requestOffer(department, match.id, referee.id, [referee.id]);

    const { items } = await department.admin.api.call(timelineEndpoints.getMatchTimeline, {
      params: { id: match.id },
    });
    const entry = items.find(({ action }) => action === 'warning_overridden');
    expect(entry?.details.problem).toMatchObject({
      kind: 'unavailable',
      period: { startDate: SATURDAY },
    });
    expect(JSON.stringify(entry)).not.toContain('Hospital');
  });

  test('is not held up by a draft at the same time', async ({ department }) => {
    const referee = await department.createReferee();
    const match = await department.createMatch();
    await placeDraft(
      department,
      await department.createMatch({ kickoffAt: match.kickoffAt }),
      referee,
    );

    expect((await requestOffer(department, match.id, referee.id)).status).toBe(200);
  });
});

describe('a match edit', () => {
  test('warns when the kick-off moves into a block', async ({ department }) => {
    const { referee, match } = await department.createAcceptedAssignment();
    await createBlock(department, referee, { startDate: SUNDAY });

    const response = await requestEdit(department, match.id, { kickoffAt: toKickoff(SUNDAY) });

    expect(response.body.warnings).toMatchObject([{ kind: 'unavailable', refereeId: referee.id }]);
  });

  test('does not raise an overridden duty again when the kick-off moves', async ({
    department,
  }) => {
    const match = await department.createMatch();
    const referee = await department.createReferee({ duties: ['assistant'] });
    await requestOffer(department, match.id, referee.id, [referee.id]);

    const response = await requestEdit(department, match.id, { kickoffAt: toKickoff(SUNDAY) });

    expect(response.status).toBe(200);
  });

  test('warns when it brings in a team that the referee must not officiate', async ({
    department,
  }) => {
    const team = await department.createTeam();
    const match = await department.createMatch();
    await department.sendOffer(
      match,
      await department.createReferee({ excludedTeamIds: [team.id] }),
    );

    const response = await requestEdit(department, match.id, { awayTeamId: team.id });

    expect(response.body.warnings).toMatchObject([{ kind: 'excluded_team', teamId: team.id }]);
  });

  test('warns when the new competition needs a higher category', async ({ department }) => {
    const { match } = await department.createPendingAssignment();
    const competition = await department.createCompetition({ minimumCategories: { main: 'fifa' } });

    const response = await requestEdit(department, match.id, { competitionId: competition.id });

    expect(response.body.warnings).toMatchObject([{ kind: 'category', minimumCategory: 'fifa' }]);
  });
});
