import type { DraftKey } from '@centrespot/domain/board/types';
import type { OpenDraft } from '@centrespot/domain/fairness/season';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { DraftFilter, DraftRepository } from '../rounds';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { matchActiveAssignments } from './roster';
import { compareColumn, matchAll, matchAny, writeRows } from './sql-helpers';

function matchKeys(keys: readonly DraftKey[]): Expression<SqlBool> {
  return sql`("matchId", role, "refereeId") in (select * from unnest(
    ${keys.map(({ matchId }) => matchId)}::uuid[],
    ${keys.map(({ role }) => role)}::text[],
    ${keys.map(({ refereeId }) => refereeId)}::uuid[]))`;
}

function matchDrafts(filter: DraftFilter): Expression<SqlBool> {
  return matchAll([
    matchAny('matchId', filter.matchIds),
    compareColumn('proposalId', '=', filter.proposalId),
    filter.keys && matchKeys(filter.keys),
    filter.kickoffBefore === undefined
      ? undefined
      : sql<SqlBool>`(select "kickoffAt" from matches where id = "matchId") < ${filter.kickoffBefore}`,
  ]);
}

export function createDraftRepository(database: Database): DraftRepository {
  return {
    lock: () => acquireAdvisoryLock(database, 'drafts'),

    list: (filter) =>
      database.selectFrom('drafts').selectAll().where(matchDrafts(filter)).execute(),

    async listOpen(now) {
      const { rows } = await sql<OpenDraft>`
        select drafts."matchId", drafts.role, drafts."refereeId", matches."kickoffAt", season,
          true as "isDraft"
        from drafts
        join matches on matches.id = drafts."matchId"
        join competitions on competitions.id = matches."competitionId"
        where matches.status = 'scheduled' and matches."kickoffAt" > ${now} and not exists (
          select from assignments
          where assignments."matchId" = drafts."matchId" and assignments.role = drafts.role
            and ${matchActiveAssignments(now)})`.execute(database);
      return rows;
    },

    save: (drafts) => writeRows(database, 'drafts', drafts, ['matchId', 'role']),

    async delete(filter) {
      const result = await database
        .deleteFrom('drafts')
        .where(matchDrafts(filter))
        .executeTakeFirst();
      return Number(result.numDeletedRows);
    },
  };
}
