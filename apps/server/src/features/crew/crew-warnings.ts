import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { listActiveAssignments, type CrewChange } from '@centrespot/domain/crew/crew-change';
import { buildSlot, findEligibilityProblems } from '@centrespot/domain/eligibility/judge';
import { isProblemNew, listAssignmentsToJudge } from '@centrespot/domain/eligibility/new-problems';
import { getSchedule } from '@centrespot/domain/eligibility/schedules';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import type { User } from '@centrespot/domain/users/types';
import { uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { loadSchedules } from '../availability/load-schedules';

/** Lists the problems that the offers and match edits in `changes` cause. It writes nothing. */
export async function findCrewWarnings(
  context: SystemContext,
  changes: readonly CrewChange[],
  refereeById: ReadonlyMap<string, User>,
): Promise<CrewWarning[]> {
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

  return subjects.flatMap(({ change, assignment }) => {
    const { refereeId, matchId, role } = assignment;
    const referee = getRequired(refereeById, refereeId);
    const competition = getRequired(competitionById, change.match.competitionId);
    const slot = buildSlot(change.match, role, competition);
    return findEligibilityProblems(referee, getSchedule(schedules, refereeId), slot)
      .filter((problem) => isProblemNew(change, assignment, problem))
      .map((problem) => ({
        ...problem,
        refereeId,
        fullName: referee.fullName,
        slot: { matchId, role },
      }));
  });
}
