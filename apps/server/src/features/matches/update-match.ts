import { requireFirst } from '@centrespot/domain/common/errors';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { listActiveAssignments, type CrewChange } from '@centrespot/domain/crew/crew-change';
import { editMatch, type MatchEdit } from '@centrespot/domain/crew/match-edit';
import type { UpdateMatchInput } from '@centrespot/domain/matches/schemas';
import { toMatchSnapshot } from '@centrespot/domain/matches/snapshot';
import type { Match, MatchEditPreview } from '@centrespot/domain/matches/types';
import type { UseCaseContext } from '../../services';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { findCrewWarnings } from '../crew/crew-warnings';
import { lockCrews } from '../crew/lock-crews';
import { assertMatchReferences } from './match-references';

/** Locks the matches and applies their edits. Nothing is written until the result is committed. */
export async function planMatchEdits(
  context: UseCaseContext,
  editByMatchId: ReadonlyMap<string, MatchEdit>,
): Promise<CrewChange[]> {
  const ids = [...editByMatchId.keys()];
  const crews = await lockCrews(context, ids);
  const viewById = indexById(await context.store.matches.listViews({ ids }));
  return crews.map((crew) => {
    const snapshot = toMatchSnapshot(getRequired(viewById, crew.match.id));
    return editMatch(crew, getRequired(editByMatchId, crew.match.id), snapshot);
  });
}

async function planMatchEdit(
  context: UseCaseContext,
  matchId: string,
  input: UpdateMatchInput,
): Promise<CrewChange> {
  const { overrideRefereeIds, ...edit } = input;
  const change = requireFirst(await planMatchEdits(context, new Map([[matchId, edit]])));
  await assertMatchReferences(context.store, change.match, change.stored.match);
  return change;
}

export async function updateMatch(
  context: UseCaseContext,
  matchId: string,
  input: UpdateMatchInput,
): Promise<Match> {
  const change = await planMatchEdit(context, matchId, input);
  await commitCrewChanges(context, [change], input.overrideRefereeIds);
  return change.match;
}

export async function previewMatchEdit(
  context: UseCaseContext,
  matchId: string,
  input: UpdateMatchInput,
): Promise<MatchEditPreview> {
  const change = await planMatchEdit(context, matchId, input);
  const referees = await context.store.users.list({
    ids: listActiveAssignments(change).map(({ refereeId }) => refereeId),
  });
  const notifiedIds = change.notifications
    .filter(({ kind }) => kind === 'kickoff_changed' || kind === 'details_changed')
    .map(({ userId }) => userId);
  return {
    notifiedReferees: referees
      .filter(({ id }) => notifiedIds.includes(id))
      .map(({ id, fullName }) => ({ refereeId: id, fullName })),
    warnings: await findCrewWarnings(context, [change], indexById(referees)),
  };
}
