import { URGENT_WINDOW_MS } from '@centrespot/domain/assignments/deadline';
import type { AttentionQuery } from '@centrespot/domain/attention/endpoints';
import type { AttentionFacts } from '@centrespot/domain/attention/facts';
import {
  listAttentionProblems,
  UNFILLED_HORIZON_MS,
  type AttentionProblem,
} from '@centrespot/domain/attention/problems';
import { countProblems, selectProblems } from '@centrespot/domain/attention/ranking';
import type {
  AttentionItem,
  AttentionList,
  AttentionUser,
} from '@centrespot/domain/attention/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { addDuration } from '@centrespot/domain/common/time';
import type { MatchView } from '@centrespot/domain/matches/types';
import { pick } from 'es-toolkit/object';
import type { SystemContext } from '../../services';
import type { Repositories } from '../../store/store';

async function listMailFailures(store: Repositories): Promise<AttentionFacts['mailFailures']> {
  const failures = await store.notifications.listUnresolvedFailures();
  const ids = failures.map(({ userId }) => userId);
  const activeUserById = indexById(await store.users.list({ ids, active: true }));
  return failures.filter(({ userId }) => activeUserById.has(userId));
}

async function readFacts({ store, now }: SystemContext): Promise<AttentionFacts> {
  const respondByUntil = addDuration(now, URGENT_WINDOW_MS);
  const kickoffUntil = addDuration(now, UNFILLED_HORIZON_MS);
  const [slots, unofferedRoles, postponedMatches, mailFailures, mailQueue, stadiums] =
    await Promise.all([
      store.attention.listUnsettledSlots({ kickoffAfter: now, respondByUntil }),
      store.attention.listUnofferedRoles({ kickoffAfter: now, kickoffUntil }),
      store.matches.list({ statuses: ['postponed'] }),
      listMailFailures(store),
      store.notifications.summarizeMailQueue(),
      store.catalog.stadiums.list({}),
    ]);
  const postponedMatchIds = postponedMatches.map(({ id }) => id);
  return { slots, unofferedRoles, postponedMatchIds, mailFailures, mailQueue, stadiums };
}

function toAttentionItem(
  problem: AttentionProblem,
  matchById: ReadonlyMap<string, MatchView>,
  userById: ReadonlyMap<string, AttentionUser>,
): AttentionItem {
  switch (problem.kind) {
    case 'mail_delayed':
    case 'stadium_without_location':
      return problem;
    case 'mail_failed': {
      const { userId, ...item } = problem;
      return { ...item, user: getRequired(userById, userId) };
    }
    case 'unfilled':
    case 'postponed': {
      const { matchId, ...item } = problem;
      return { ...item, match: getRequired(matchById, matchId) };
    }
    default: {
      const { matchId, userId, ...item } = problem;
      return {
        ...item,
        match: getRequired(matchById, matchId),
        user: getRequired(userById, userId),
      };
    }
  }
}

export async function getAttention(
  context: SystemContext,
  query: AttentionQuery,
): Promise<AttentionList> {
  const { store, now } = context;
  const problems = listAttentionProblems(await readFacts(context), now);
  const listedProblems = selectProblems(problems, query);
  const [matches, users] = await Promise.all([
    store.matches.listViews({
      ids: listedProblems.flatMap((problem) => ('matchId' in problem ? problem.matchId : [])),
    }),
    store.users.list({
      ids: listedProblems.flatMap((problem) => ('userId' in problem ? problem.userId : [])),
    }),
  ]);
  const matchById = indexById(matches);
  const userById = indexById(
    users.map((user) => pick(user, ['id', 'role', 'fullName', 'email', 'phone'])),
  );
  return {
    counts: countProblems(problems),
    items: listedProblems.map((problem) => toAttentionItem(problem, matchById, userById)),
  };
}
