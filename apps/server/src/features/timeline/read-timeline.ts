import type { TimelineEntry } from '@centrespot/domain/audit/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import type { Page, PageQuery } from '@centrespot/domain/common/page';
import { compact } from 'es-toolkit/array';
import type { AuditFilter } from '../../store/audit';
import { readPage } from '../../store/read-page';
import type { Repositories } from '../../store/store';

export async function readTimeline(
  store: Repositories,
  filter: AuditFilter,
  query: PageQuery,
): Promise<Page<TimelineEntry>> {
  const page = await readPage(query, (pageFilter) =>
    store.audit.list({ ...filter, ...pageFilter }),
  );
  const [users, matches] = await Promise.all([
    store.users.list({
      ids: compact(page.items.flatMap(({ actorId, userId }) => [actorId, userId])),
    }),
    store.matches.listViews({ ids: compact(page.items.map(({ matchId }) => matchId)) }),
  ]);
  const userById = indexById(users);
  const matchById = indexById(matches);

  function getUserName(userId: string | null): string | null {
    return userId === null ? null : getRequired(userById, userId).fullName;
  }

  function describeMatch(matchId: string | null): TimelineEntry['match'] {
    if (matchId === null) return null;
    const { homeTeam, awayTeam, kickoffAt } = getRequired(matchById, matchId);
    return { homeTeam: homeTeam.name, awayTeam: awayTeam.name, kickoffAt };
  }

  const items = page.items.map((entry) => ({
    ...entry,
    actorName: getUserName(entry.actorId),
    userName: getUserName(entry.userId),
    match: describeMatch(entry.matchId),
  }));
  return { ...page, items };
}
