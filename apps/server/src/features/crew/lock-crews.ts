import { beginCrewChange } from '@centrespot/domain/crew/begin-change';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import { groupBy } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import type { LockOptions } from '../../store/filters';

/** Locks the matches that exist among `matchIds`, and begins a change on each. */
export async function lockCrews(
  { store, actor, now }: SystemContext,
  matchIds: readonly string[],
  options?: LockOptions,
): Promise<CrewChange[]> {
  if (matchIds.length === 0) return [];
  // The store runs these in order, so the assignments are read under the lock.
  const [matches, assignments] = await Promise.all([
    store.matches.lock(matchIds, options),
    store.assignments.list({ matchIds }),
  ]);
  const assignmentsByMatchId = groupBy(assignments, ({ matchId }) => matchId);
  return matches.map((match) =>
    beginCrewChange(
      { match, assignments: assignmentsByMatchId[match.id] ?? [] },
      actor?.id ?? null,
      now,
    ),
  );
}
