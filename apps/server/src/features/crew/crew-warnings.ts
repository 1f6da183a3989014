import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { listActiveAssignments, type CrewChange } from '@centrespot/domain/crew/crew-change';
import {
  buildSlot,
  findEligibilityProblems,
  type Schedule,
  type Slot,
} from '@centrespot/domain/eligibility/judge';
import { isProblemNew, listAssignmentsToJudge } from '@centrespot/domain/eligibility/new-problems';
import { getSchedule } from '@centrespot/domain/eligibility/schedules';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import type { User } from '@centrespot/domain/users/types';
import { uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { loadSchedules } from '../availability/load-schedules';

type JudgedReferee = Pick<User, 'fullName' | 'duties' | 'category' | 'excludedTeamIds'>;

/** An assignment to be judged, with all that decides the result apart from the referee's record. */
interface EligibilityCheck {
  change: CrewChange;
  assignment: AssignmentRecord;
  slot: Slot;
  schedule: Schedule;
}

export async function loadEligibilityChecks(
  context: SystemContext,
  changes: readonly CrewChange[],
): Promise<EligibilityCheck[]> {
  const subjects = changes.flatMap((change) =>
    listAssignmentsToJudge(change).map((assignment) => ({ change, assignment })),
  );
  if (subjects.length === 0) return [];
  const competitionIds = uniq(subjects.map(({ change }) => change.match.competitionId));
  const [competitions, schedules] = await Promise.all([
    context.store.catalog.competitions.list({ ids: competitionIds }),
    loadSchedules(context, {
      kickoffs: subjects.map(({ change }) => change.match.kickoffAt),
      refereeIds: uniq(subjects.map(({ assignment }) => assignment.refereeId)),
      extraBookings: changes.flatMap(listActiveAssignments),
      supersededMatchIds: new Set(changes.map(({ match }) => match.id)),
    }),
  ]);
  const competitionById = indexById(competitions);

  return subjects.map(({ change, assignment }) => {
    const competition = getRequired(competitionById, change.match.competitionId);
    const slot = buildSlot(change.match, assignment.role, competition);
    return { change, assignment, slot, schedule: getSchedule(schedules, assignment.refereeId) };
  });
}

export function listCrewWarnings(
  checks: readonly EligibilityCheck[],
  refereeById: ReadonlyMap<string, JudgedReferee>,
): CrewWarning[] {
  return checks.flatMap(({ change, assignment, slot, schedule }) => {
    const { refereeId, matchId, role } = assignment;
    const referee = getRequired(refereeById, refereeId);
    return findEligibilityProblems(referee, schedule, slot)
      .filter((problem) => isProblemNew(change, assignment, problem))
      .map((problem) => ({
        ...problem,
        refereeId,
        fullName: referee.fullName,
        slot: { matchId, role },
      }));
  });
}

/** Lists the problems that the offers and match edits in `changes` cause. It writes nothing. */
export async function findCrewWarnings(
  context: SystemContext,
  changes: readonly CrewChange[],
  refereeById: ReadonlyMap<string, JudgedReferee>,
): Promise<CrewWarning[]> {
  return listCrewWarnings(await loadEligibilityChecks(context, changes), refereeById);
}
