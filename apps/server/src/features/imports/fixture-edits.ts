import { indexById } from '@centrespot/domain/common/lookup';
import { listActiveAssignments, type CrewChange } from '@centrespot/domain/crew/crew-change';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import type { FixtureWrite } from '@centrespot/domain/imports/fixtures/fixture-planner';
import { rejectRow, type PlannedRow } from '@centrespot/domain/imports/planned-row';
import type { ImportReport } from '@centrespot/domain/imports/types';
import { sortBy } from 'es-toolkit/array';
import { findCrewWarnings } from '../crew/crew-warnings';
import { planMatchEdits } from '../matches/update-match';
import { listWrites, type ImportContext } from './import-plan';
import { runInBatches } from './time-slices';

interface CheckedEdits extends Pick<ImportReport, 'notifiedReferees' | 'warnings'> {
  /** The planned rows, with an error in place of each edit that a warning blocks. */
  rows: PlannedRow<FixtureWrite>[];
  changes: CrewChange[];
}

function getEditedMatchId({ write }: PlannedRow<FixtureWrite>): string {
  return write && 'edit' in write ? write.id : '';
}

/** Runs the rows that update a match through the checks of a manual edit. */
export async function checkFixtureEdits(
  context: ImportContext,
  plannedRows: readonly PlannedRow<FixtureWrite>[],
): Promise<CheckedEdits> {
  const edits = listWrites(plannedRows).filter((write) => 'edit' in write);
  let changes: CrewChange[] = [];
  // Matches are locked in id order, across batches too.
  await runInBatches(sortBy(edits, ['id']), async (batch) => {
    changes.push(
      ...(await planMatchEdits(context, new Map(batch.map(({ id, edit }) => [id, edit])))),
    );
  });
  const refereeIds = new Set(
    changes.flatMap(listActiveAssignments).map(({ refereeId }) => refereeId),
  );
  const referees = await context.store.users.list({ ids: [...refereeIds] });
  const overriddenIds = new Set(context.options.overrideRefereeIds);

  const blockingWarnings: CrewWarning[] = [];
  let warnings = await findCrewWarnings(context, changes, indexById(referees));
  // A blocked match keeps its kick-off, with which another move of the file can clash in turn.
  while (warnings.some(({ refereeId }) => !overriddenIds.has(refereeId))) {
    const newWarnings = warnings.filter(({ refereeId }) => !overriddenIds.has(refereeId));
    const blockedIds = new Set(newWarnings.map(({ slot }) => slot.matchId));
    for (const warning of newWarnings) blockingWarnings.push(warning);
    changes = changes.filter(({ match }) => !blockedIds.has(match.id));
    warnings = await findCrewWarnings(context, changes, indexById(referees));
  }

  const warningByMatchId = new Map(
    blockingWarnings.map((warning) => [warning.slot.matchId, warning]),
  );
  const rows = plannedRows.map((row) => {
    const warning = warningByMatchId.get(getEditedMatchId(row));
    if (!warning) return row;
    const key = warning.kind === 'clash' ? 'crewClash' : 'crewIneligible';
    const rejectedRow = rejectRow(row, { key, text: warning.fullName });
    return { ...rejectedRow, changes: row.changes, decisions: row.decisions };
  });
  const notifiedIds = new Set(
    changes
      .flatMap(({ notifications }) => notifications)
      .filter(({ kind }) => kind === 'kickoff_changed' || kind === 'details_changed')
      .map(({ userId }) => userId),
  );
  const notifiedReferees = referees
    .filter(({ id }) => notifiedIds.has(id))
    .map(({ id, fullName }) => ({ refereeId: id, fullName }));
  return { rows, changes, notifiedReferees, warnings: blockingWarnings.concat(warnings) };
}
