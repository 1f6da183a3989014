import { requireFirst } from '@centrespot/domain/common/errors';
import type { CrewChange } from '@centrespot/domain/crew/crew-change';
import type { UseCaseContext } from '../../services';
import { commitCrewChanges } from './commit-crew-changes';
import { lockCrews } from './lock-crews';

/** Locks one match, applies a rule of the domain to it, and writes the result. */
export async function applyCrewRule(
  context: UseCaseContext,
  matchId: string,
  rule: (crew: CrewChange) => CrewChange,
  overrideRefereeIds?: readonly string[],
): Promise<CrewChange> {
  const change = rule(requireFirst(await lockCrews(context, [matchId])));
  await commitCrewChanges(context, [change], overrideRefereeIds);
  return change;
}
