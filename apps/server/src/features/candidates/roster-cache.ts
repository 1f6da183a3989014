import { RosterRanker } from '@centrespot/domain/candidates/ranking';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { getEarlierTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import { addToLoad, toRefereeProfile, type RosterEntry } from '@centrespot/domain/fairness/season';
import type { UserRecord } from '@centrespot/domain/users/types';
import { getUserSearchText } from '@centrespot/domain/users/user-record';
import { groupBy, sortBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import type { SystemContext } from '../../services';
import type { LoadCount } from '../../store/rounds';

const MAX_TIMESTAMP = '9999-12-31T00:00:00.000Z';
const MAX_CACHED_SEASONS = 4;

interface SearchableRosterEntry extends RosterEntry {
  searchText: string;
}

interface CachedUser
  extends SearchableRosterEntry, Pick<UserRecord, 'id' | 'role' | 'syncVersion'> {
  /** When one of the counted offers expires. */
  expiresAt: Timestamp;
}

interface Snapshot {
  revision: number;
  expiresAt: Timestamp;
  userById: Map<string, CachedUser>;
  ranker: RosterRanker<SearchableRosterEntry>;
}

function toCachedUser(user: UserRecord, loadCounts: readonly LoadCount[]): CachedUser {
  return {
    id: user.id,
    role: user.role,
    syncVersion: user.syncVersion,
    referee: toRefereeProfile(user),
    searchText: getUserSearchText(user),
    seasonLoad: addToLoad(loadCounts),
    expiresAt: loadCounts
      .map(({ earliestRespondBy }) => earliestRespondBy ?? MAX_TIMESTAMP)
      .reduce(getEarlierTimestamp, MAX_TIMESTAMP),
  };
}

/** Reads again only the users that have changed since `previousUserById` was read. */
async function refreshUsers(
  { store, now }: SystemContext,
  season: number,
  previousUserById?: ReadonlyMap<string, CachedUser>,
): Promise<CachedUser[]> {
  const versions = await store.roster.listSyncVersions();
  const staleVersions = versions.filter(({ id, syncVersion }) => {
    const cached = previousUserById?.get(id);
    return cached?.syncVersion !== syncVersion || cached.expiresAt <= now;
  });
  const ids =
    staleVersions.length === versions.length ? undefined : staleVersions.map(({ id }) => id);

  // Users are read before loads, so a cached load is never older than its `syncVersion`.
  const users = await store.users.list({ ids });
  const loadCounts = await store.roster.countLoads({ seasons: [season], refereeIds: ids }, now);
  const countsByRefereeId = groupBy(loadCounts, ({ refereeId }) => refereeId);
  const userById = new Map(previousUserById);
  for (const user of users)
    userById.set(user.id, toCachedUser(user, countsByRefereeId[user.id] ?? []));
  return versions.map(({ id }) => getRequired(userById, id));
}

/**
 * Every referee with their season's load, which is too much to read for each request. A change to
 * a user or to their assignments raises their `syncVersion`, and each request compares the sum of
 * those with the store's. A result is therefore never stale, whichever process made the change.
 */
export class RosterCache {
  private readonly snapshotBySeason = new Map<number, Snapshot>();
  private readonly refreshMutex = new Mutex();

  async getRanker(context: SystemContext, season: number): Promise<Snapshot['ranker']> {
    const revision = await context.store.roster.getRevision();
    await this.refreshMutex.acquire();
    try {
      const cached = this.snapshotBySeason.get(season);
      const isCurrent = cached && cached.revision >= revision && context.now < cached.expiresAt;
      if (isCurrent) return cached.ranker;

      const users = await refreshUsers(context, season, cached?.userById);
      const referees = users.filter(({ role }) => role === 'referee');
      const snapshot: Snapshot = {
        revision,
        expiresAt: users
          .map(({ expiresAt }) => expiresAt)
          .reduce(getEarlierTimestamp, MAX_TIMESTAMP),
        userById: indexById(users),
        ranker: new RosterRanker(sortBy(referees, ['searchText'])),
      };
      if (!cached && this.snapshotBySeason.size === MAX_CACHED_SEASONS)
        this.snapshotBySeason.clear();
      this.snapshotBySeason.set(season, snapshot);
      return snapshot.ranker;
    } finally {
      this.refreshMutex.release();
    }
  }
}
