import {
  assessReferees,
  NEARBY_WINDOW_MS,
  orderByTier,
  type Assessment,
} from '@centrespot/domain/candidates/assessment';
import type { CandidateQuery } from '@centrespot/domain/candidates/endpoints';
import { buildCandidateFacts } from '@centrespot/domain/candidates/facts';
import type { Candidate, NearbyMatch } from '@centrespot/domain/candidates/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { DEFAULT_PAGE_SIZE, type Page } from '@centrespot/domain/common/page';
import { splitSearchTerms } from '@centrespot/domain/common/text';
import { isDeclinedOrReleased } from '@centrespot/domain/eligibility/declined';
import { buildSlot } from '@centrespot/domain/eligibility/judge';
import {
  addDraftsToFixtures,
  addDraftsToRoster,
  groupFixturesByTeam,
  type RosterEntry,
} from '@centrespot/domain/fairness/season';
import {
  summarizeMatchHistories,
  type MatchHistories,
} from '@centrespot/domain/fairness/team-history';
import { canCorrectCrew } from '@centrespot/domain/matches/lifecycle';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { SystemContext } from '../../services';
import { loadSchedules } from '../availability/load-schedules';
import type { RosterCache } from './roster-cache';

const BATCH_GROWTH_FACTOR = 1.5;

/** Assesses `ranking` in growing batches, until `freeCount` free referees are found or it ends. */
async function assessHead(
  ranking: Iterable<RosterEntry>,
  freeCount: number,
  assessBatch: (batch: RosterEntry[]) => Promise<Assessment[]>,
): Promise<Assessment[]> {
  let assessments: Assessment[] = [];
  let batch: RosterEntry[] = [];
  for (const entry of ranking) {
    batch.push(entry);
    if (batch.length < BATCH_GROWTH_FACTOR * Math.max(freeCount, assessments.length)) continue;
    assessments = assessments.concat(await assessBatch(batch));
    batch = [];
    if (assessments.filter(({ tier }) => tier === 'free').length >= freeCount) break;
  }
  if (batch.length > 0) assessments = assessments.concat(await assessBatch(batch));
  return orderByTier(assessments);
}

function toNearbyMatch(
  { matchId, kickoffAt, role, isDraft, isSameDay }: Assessment['otherBookings'][number],
  { homeTeam, awayTeam }: MatchView,
): NearbyMatch {
  return {
    matchId,
    kickoffAt,
    role,
    isDraft: isDraft ?? false,
    isSameDay,
    homeTeam: homeTeam.name,
    awayTeam: awayTeam.name,
  };
}

async function describeCandidates(
  { store }: SystemContext,
  assessments: readonly Assessment[],
  match: MatchView,
  histories: MatchHistories,
): Promise<Candidate[]> {
  const bookings = assessments.flatMap(({ otherBookings }) => otherBookings);
  const nearbyMatchById = indexById(
    await store.matches.listViews({ ids: bookings.map(({ matchId }) => matchId) }),
  );

  return assessments.map(({ entry, problems, crewSlot, hasDeclined, otherBookings }) => {
    const { id, fullName, category, active } = entry.referee;
    return {
      id,
      fullName,
      category,
      active,
      facts: buildCandidateFacts(entry, histories, match.stadium),
      problems,
      crewSlot,
      hasDeclined,
      nearbyMatches: otherBookings.map((booking) =>
        toNearbyMatch(booking, getRequired(nearbyMatchById, booking.matchId)),
      ),
    };
  });
}

export async function listCandidates(
  context: SystemContext,
  { rosterCache, timeZone }: { rosterCache: RosterCache; timeZone: string },
  matchId: string,
  { role, search = '', cursor = '0', limit = DEFAULT_PAGE_SIZE }: CandidateQuery,
): Promise<Page<Candidate>> {
  const { store, now } = context;
  const match = requireFirst(await store.matches.listViews({ ids: [matchId] }));
  const { season } = match.competition;
  const teamIds = [match.homeTeamId, match.awayTeamId];
  const [competitions, ranker, fixtures, drafts, endedAssignments] = await Promise.all([
    store.catalog.competitions.list({ ids: [match.competitionId] }),
    rosterCache.getRanker(context, season),
    store.roster.listFixtures({ seasons: [season], teamIds }, now),
    store.drafts.listOpen(now),
    store.assignments.list({ matchIds: [matchId], statuses: ['declined', 'withdrawn'] }),
  ]);
  const declinedIds = endedAssignments
    .filter(isDeclinedOrReleased)
    .map(({ refereeId }) => refereeId);

  const searchTerms = splitSearchTerms(search);
  const includesInactive = canCorrectCrew(match, now);
  const otherDrafts = drafts.filter(
    (draft) => draft.season === season && draft.matchId !== matchId,
  );
  const fixturesByTeamId = groupFixturesByTeam(addDraftsToFixtures(fixtures, otherDrafts));
  const histories = summarizeMatchHistories(fixturesByTeamId, match);
  const slot = buildSlot(match, role, requireFirst(competitions));
  const ranking = ranker.rankEntries(
    { slot, histories, stadium: match.stadium, drafts: otherDrafts },
    ({ referee, searchText }) =>
      (referee.active || includesInactive) &&
      searchTerms.every((term) => searchText.includes(term)),
  );

  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  const assessments = await assessHead(ranking, endIndex + 1, async (batch) => {
    const schedules = await loadSchedules(context, {
      kickoffs: [match.kickoffAt],
      refereeIds: batch.map(({ referee }) => referee.id),
      marginMs: NEARBY_WINDOW_MS,
      extraBookings: drafts,
    });
    return assessReferees(addDraftsToRoster(batch, otherDrafts), schedules, slot, {
      declinedIds,
      timeZone,
    });
  });
  return {
    items: await describeCandidates(
      context,
      assessments.slice(startIndex, endIndex),
      match,
      histories,
    ),
    nextCursor: endIndex < assessments.length ? String(endIndex) : null,
  };
}
