import { fairnessEndpoints } from '@centrespot/domain/fairness/endpoints';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { placeDraft } from '../../../test/rounds';

const { getFairness } = fairnessEndpoints;

test('fairness counts the active assignments of one competition', async ({ department }) => {
  const { referee, match } = await department.createAcceptedAssignment();
  await department.sendOffer(await department.createMatch(), referee);

  const fairness = await department.admin.api.call(getFairness, {
    params: { id: match.competitionId },
  });

  const load = { main: 1, assistant: 0, fourth: 0 };
  expect(fairness.teams).toHaveLength(2);
  expect(fairness.referees).toMatchObject([
    { id: referee.id, load, loadByTeamId: { [match.homeTeamId]: load, [match.awayTeamId]: load } },
  ]);
});

test.for([
  { includeDrafts: false, expectedCount: 0 },
  { includeDrafts: true, expectedCount: 1 },
])(
  'a draft counts as $expectedCount when includeDrafts is $includeDrafts',
  async ({ includeDrafts, expectedCount }, { department }) => {
    const match = await department.createMatch();
    await placeDraft(department, match, await department.createReferee());

    const { referees } = await department.admin.api.call(getFairness, {
      params: { id: match.competitionId },
      query: { includeDrafts },
    });

    expect(referees[0]!.load.main).toBe(expectedCount);
  },
);
