import { beginCrewChange } from '@centrespot/domain/crew/begin-change';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import type { SystemContext } from '../../services';
import type { LockOptions } from '../../store/filters';

/** Locks the matches that exist among `matchIds`, and begins a change on each. */
export async function lockCrews(
  { store, actor, now }: SystemContext,
  matchIds: readonly string[],
  options?: LockOptions,
): Promise<CrewChange[]> {
  if (matchIds.length === 0) return [];
  const crews = await store.crews.lock(matchIds, options);
  return crews.map((crew) => beginCrewChange(crew, actor?.id ?? null, now));
}
