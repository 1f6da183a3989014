import { summarizeCrew } from '@centrespot/domain/assignments/staff-view';
import { addDuration } from '@centrespot/domain/common/time';
import type { Match } from '@centrespot/domain/matches/types';
import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { MatchFilter } from '@centrespot/server/store/matches';
import { expect } from 'vitest';
import {
  describeStoreContract,
  saveAssignment,
  saveCompetition,
  saveMatch,
  saveStadium,
  saveTeam,
} from './test/store-contract';

describeStoreContract('the catalog', (test) => {
  test('save replaces a record', async ({ store }) => {
    const competition = {
      ...(await saveCompetition(store)),
      minimumCategories: { main: 'fifa' },
    } as const;

    await store.catalog.competitions.save([competition]);

    expect(await store.catalog.competitions.list({})).toEqual([competition]);
  });

  test('list and lock select by id', async ({ store }) => {
    await saveStadium(store);
    const stadium = await saveStadium(store);

    expect(await store.catalog.stadiums.list({ ids: [stadium.id] })).toEqual([stadium]);
    expect(await store.catalog.stadiums.lock([stadium.id])).toEqual([stadium]);
  });

  test('delete removes one record', async ({ store }) => {
    const { id } = await saveTeam(store);
    const remainingTeam = await saveTeam(store);

    await store.catalog.teams.delete(id);

    expect(await store.catalog.teams.list({})).toEqual([remainingTeam]);
  });
});

describeStoreContract('matches', (test) => {
  test.for<[keyof MatchFilter, (match: Match) => unknown]>([
    ['ids', ({ id }) => [id]],
    ['statuses', () => ['completed', 'postponed']],
    ['kickoffFrom', ({ kickoffAt }) => kickoffAt],
    ['competitionId', ({ competitionId }) => competitionId],
    ['stadiumId', ({ stadiumId }) => stadiumId],
    ['round', ({ round }) => round],
  ])('list selects by %s', async ([field, getValue], { store }) => {
    await saveMatch(store, { kickoffAt: addDuration(KICKOFF, -1) });
    const match = await saveMatch(store, { status: 'postponed', round: 'Final' });

    expect(await store.matches.list({ [field]: getValue(match) })).toEqual([match]);
  });

  test('kickoffBefore is exclusive', async ({ store }) => {
    const match = await saveMatch(store, { kickoffAt: addDuration(KICKOFF, -1) });
    await saveMatch(store, { kickoffAt: KICKOFF });

    expect(await store.matches.list({ kickoffBefore: KICKOFF })).toEqual([match]);
  });

  test('teamIds selects home and away matches', async ({ store }) => {
    const homeMatch = await saveMatch(store);
    const awayMatch = await saveMatch(store, { awayTeamId: homeMatch.homeTeamId });
    await saveMatch(store);

    expect(await store.matches.list({ teamIds: [homeMatch.homeTeamId] })).toEqual([
      homeMatch,
      awayMatch,
    ]);
  });

  test('a page continues by kick-off and id in either order', async ({ store }) => {
    const second = await saveMatch(store, { kickoffAt: KICKOFF });
    const third = await saveMatch(store, { kickoffAt: KICKOFF });
    const first = await saveMatch(store, { kickoffAt: NOW });

    expect(await store.matches.list({ afterId: second.id })).toEqual([third]);
    expect(await store.matches.list({ afterId: third.id, order: 'desc' })).toEqual([second, first]);
  });

  test('lock returns the match as last saved', async ({ store }) => {
    const match = { ...(await saveMatch(store)), notes: 'Gate B\nBring ID', version: 2 };

    await store.matches.save([match]);

    expect(await store.matches.lock([match.id])).toEqual([match]);
  });

  test('a view holds the displayed catalog fields', async ({ store }) => {
    const match = await saveMatch(store);

    expect(await store.matches.listViews({})).toEqual([
      {
        ...match,
        competition: {
          name: 'Premier Division',
          season: 2030,
          roles: ['main', 'assistant1', 'assistant2', 'fourth'],
        },
        homeTeam: { name: 'Harwick Town', shortName: 'Harwick' },
        awayTeam: { name: 'Eastmoor Rovers', shortName: 'Eastmoo' },
        stadium: {
          name: 'Quay Park',
          city: 'Harwick',
          address: '1 Quay Road',
          lat: 53.4,
          lng: -2.9,
        },
      },
    ]);
  });
});

describeStoreContract('a serialised list item', (test) => {
  test('holds the view, and the crew that summarizeCrew selects', async ({ store }) => {
    const { id: matchId } = await saveMatch(store, { notes: 'Gate "B"\nBring ID' });
    await saveAssignment(store, { matchId, role: 'fourth' });
    await saveAssignment(store, { matchId, status: 'accepted', creationIndex: 3 });
    await saveAssignment(store, { matchId, status: 'declined', creationIndex: 1 });
    await saveAssignment(store, {
      matchId,
      role: 'assistant2',
      status: 'expired',
      creationIndex: 2,
    });
    const [match] = await store.matches.listWithCrews({});

    const [item] = await store.matches.listSerialisedItems({});

    expect(JSON.parse(item!.json)).toEqual({ ...match, crew: summarizeCrew(match!.crew, NOW) });
  });

  test('of a match without assignments has an empty crew and no deadline', async ({ store }) => {
    const { id, kickoffAt, status } = await saveMatch(store);

    const [item] = await store.matches.listSerialisedItems({});

    expect(item).toMatchObject({ id, kickoffAt, status, earliestDeadline: null });
    expect(JSON.parse(item!.json)).toMatchObject({ crew: [] });
  });

  test('has the earliest deadline of its pending offers', async ({ store }) => {
    const { matchId, respondBy } = await saveAssignment(store);
    await saveAssignment(store, { matchId, role: 'fourth', respondBy: addDuration(respondBy, 1) });
    await saveAssignment(store, {
      matchId,
      role: 'assistant1',
      status: 'accepted',
      respondBy: NOW,
    });

    expect(await store.matches.listSerialisedItems({})).toMatchObject([
      { earliestDeadline: respondBy },
    ]);
  });
});
