import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { countProblems } from '@centrespot/domain/attention/ranking';
import { timelineEndpoints } from '@centrespot/domain/audit/endpoints';
import { candidateEndpoints } from '@centrespot/domain/candidates/endpoints';
import type { Candidate } from '@centrespot/domain/candidates/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildCompetition, buildStadium, buildTeam } from '@centrespot/domain/catalog/records';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { MatchDetail } from '@centrespot/domain/matches/types';
import { buildTestMatchView, buildTestUser, createTestId } from '@centrespot/domain/test/builders';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { TestApp } from './test-app';

export const MATCH = buildTestMatchView();
export const MOOR_LANE_ID = createTestId();
export const TEAMS = [
  buildTeam(MATCH.homeTeamId, { ...MATCH.homeTeam, homeStadiumId: MATCH.stadiumId }),
  buildTeam(MATCH.awayTeamId, { ...MATCH.awayTeam, homeStadiumId: MOOR_LANE_ID }),
];
const LOCATION = { city: 'Harwick', address: '1 Quay Road', lat: 53.4, lng: -2.9 };
const STADIUMS = [
  buildStadium(MATCH.stadiumId, { ...LOCATION, name: 'Quay Park' }),
  buildStadium(MOOR_LANE_ID, { ...LOCATION, name: 'Moor Lane' }),
];
const TEAM_FACTS = { matchCount: 0, lastKickoffAt: null, isConsecutive: false };
export const CANDIDATE: Candidate = {
  id: createTestId(),
  fullName: 'Jo Quill',
  category: 'first',
  active: true,
  facts: {
    seasonLoad: { main: 0, assistant: 0, fourth: 0 },
    homeTeam: TEAM_FACTS,
    awayTeam: TEAM_FACTS,
    distanceKm: null,
  },
  problems: [],
  nearbyMatches: [],
  crewSlot: null,
  hasDeclined: false,
};

export function buildPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

/** The app of an assigner whose department has `MATCH`, its catalog and one free referee. */
export class MatchApp extends TestApp {
  constructor(matchFields: Partial<MatchDetail> = {}) {
    super({ user: buildTestUser({ role: 'assigner' }) });
    const { server } = this;
    const competition = buildCompetition(MATCH.competitionId, MATCH.competition);
    server.setResult(catalogEndpoints.competitions.list, { items: [competition] });
    server.setResult(catalogEndpoints.teams.list, { items: TEAMS });
    server.setResult(catalogEndpoints.stadiums.list, { items: STADIUMS });
    server.setResponder(userEndpoints.listUsers, () => Response.json(buildPage([buildTestUser()])));
    server.setResult(matchEndpoints.listMatches, buildPage([{ ...MATCH, crew: [] }]));
    server.setResult(attentionEndpoints.getAttention, { counts: countProblems([]), items: [] });
    server.setResult(timelineEndpoints.getMatchTimeline, buildPage([]));
    server.setResult(candidateEndpoints.listCandidates, buildPage([CANDIDATE]));
    this.setMatch(matchFields);
  }

  /** Changes the match on the server without telling the app. */
  setMatch(fields: Partial<MatchDetail>) {
    this.server.setResult(matchEndpoints.getMatch, { ...MATCH, assignments: [], ...fields });
  }

  announceMatchChange() {
    return this.emitPushEvent({ type: 'invalidate', topic: 'matches' });
  }
}
