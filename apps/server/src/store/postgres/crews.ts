import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { MatchCrew } from '@centrespot/domain/crew/crew-change';
import type { Match } from '@centrespot/domain/matches/types';
import { groupBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { CrewRepository } from '../crews';
import { ASSIGNMENT_RECORD_COLUMNS } from './assignments';
import type { QueryScope } from './database';
import { precompileJsonQuery } from './json-rows';
import { MATCH_COLUMNS } from './matches';
import { padArray, type PrecompiledQuery } from './sql-helpers';
import { buildDelete, buildInsert, compileWrites } from './write-rows';

/** `matchIdSql` is the operand with which a match's id is compared. Its parameter is `$1`. */
function precompileCrewLock<Value>(
  matchIdSql: string,
  waitPolicy: '' | 'skip locked' = '',
): PrecompiledQuery<MatchCrew, [Value]> {
  const lockMatches = precompileJsonQuery<Match, [Value]>(
    sql.raw(`
      select ${MATCH_COLUMNS} from matches where id = ${matchIdSql}
      order by id for no key update ${waitPolicy}`),
  );
  const listAssignments = precompileJsonQuery<AssignmentRecord, [Value]>(
    sql.raw(`
      select ${ASSIGNMENT_RECORD_COLUMNS} from assignments where "matchId" = ${matchIdSql}
      order by "creationIndex"`),
  );
  return async (database, value) => {
    // A single statement would read the assignments as they were before its wait for the lock.
    const [matches, assignments] = await Promise.all([
      lockMatches(database, value),
      listAssignments(database, value),
    ]);
    const assignmentsByMatchId = groupBy(assignments, ({ matchId }) => matchId);
    return matches.map((match) => ({ match, assignments: assignmentsByMatchId[match.id] ?? [] }));
  };
}

/** Unlike `lockCrews`, it uses the indexes even if the statistics describe small tables. */
const lockCrew = precompileCrewLock<string | undefined>('$1');
const lockCrews = precompileCrewLock<readonly string[]>('any($1)');
const lockAvailableCrews = precompileCrewLock<readonly string[]>('any($1)', 'skip locked');
const lockCrewOfAssignment = precompileCrewLock<string>(
  '(select "matchId" from assignments where id = $1)',
);

export function createCrewRepository({ database, sendWrite }: QueryScope): CrewRepository {
  return {
    lock(matchIds, options) {
      if (options?.skipLocked) return lockAvailableCrews(database, padArray(matchIds));
      if (matchIds.length === 1) return lockCrew(database, matchIds[0]);
      return lockCrews(database, padArray(matchIds));
    },

    async lockByAssignment(assignmentId) {
      const [crew] = await lockCrewOfAssignment(database, assignmentId);
      return crew;
    },

    async save(writes) {
      const query = compileWrites([
        buildInsert('assignments', writes.assignments, ['id']),
        buildInsert('reminders', writes.newReminders),
        buildInsert('notifications', writes.newNotifications),
        buildInsert('audit_entries', writes.newAuditEntries),
        buildDelete('drafts', writes.deletedDraftKeys, ['matchId', 'role', 'refereeId']),
      ]);
      if (query) await sendWrite(query);
    },
  };
}
