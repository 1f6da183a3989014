import type { Timestamp } from '@centrespot/domain/common/time';
import { getMatchStatus } from '@centrespot/domain/matches/lifecycle';
import type { MatchQuery } from '@centrespot/domain/matches/schemas';
import type { SystemContext } from '../../services';
import type { SerialisedMatchItem } from '../../store/matches';
import { readPage } from '../../store/read-page';
import { listMatchesWithCrews, toMatchFilter } from './read-matches';

/** Whether a completion or an expiry is due that timed work has not stored yet. */
function hasOutdatedStatus(item: SerialisedMatchItem, now: Timestamp): boolean {
  const hasOverdueOffer = item.earliestDeadline !== null && item.earliestDeadline <= now;
  return hasOverdueOffer || getMatchStatus(item, now) !== item.status;
}

async function listCurrentJsons(
  context: SystemContext,
  items: readonly SerialisedMatchItem[],
): Promise<string[]> {
  const ids = items.filter((item) => hasOutdatedStatus(item, context.now)).map(({ id }) => id);
  const currentMatches = ids.length > 0 ? await listMatchesWithCrews(context, { ids }) : [];
  const currentJsonById = new Map(currentMatches.map((match) => [match.id, JSON.stringify(match)]));
  return items.map(({ id, json }) => currentJsonById.get(id) ?? json);
}

/**
 * Returns the JSON of a `Page<MatchListItem>`. Parsing the store's JSON and serialising it again
 * would take most of the server's time for this request.
 */
export async function readMatchPageJson(
  context: SystemContext,
  query: MatchQuery,
): Promise<string> {
  const { store } = context;
  const filter = await toMatchFilter(store, query);
  const { items, nextCursor } = await readPage(query, (pageFilter) =>
    store.matches.listSerialisedItems({ ...filter, ...pageFilter }),
  );
  const itemJsons = await listCurrentJsons(context, items);
  return `{"items":[${itemJsons.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
