import { CREW_ROLES, type CrewRole } from '@centrespot/domain/assignments/types';
import type { DraftKey } from '@centrespot/domain/board/types';
import type { OpenDraft } from '@centrespot/domain/fairness/season';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { DraftFilter, DraftRepository } from '../rounds';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { matchActiveAssignments } from './roster';
import { compareColumn, matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

interface DraftedMatchRow extends Pick<OpenDraft, 'matchId' | 'kickoffAt' | 'season'> {
  refereeIdByRole: Partial<Record<CrewRole, string>>;
}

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
      // Grouped by match, so that the joins run and the match fields are sent once per crew.
      const { rows } = await sql<DraftedMatchRow>`
        select "matchId", "kickoffAt", season, "refereeIdByRole" - array(
          select role from assignments
          where "matchId" = matches.id and ${matchActiveAssignments(now)}) as "refereeIdByRole"
        from (
          select "matchId", jsonb_object_agg(role, "refereeId") as "refereeIdByRole"
          from drafts group by "matchId") as crews
        join matches on matches.id = "matchId"
        join competitions on competitions.id = "competitionId"
        where status = 'scheduled' and "kickoffAt" > ${now}`.execute(database);
      const drafts: OpenDraft[] = [];
      for (const { matchId, kickoffAt, season, refereeIdByRole } of rows) {
        for (const role of CREW_ROLES) {
          const refereeId = refereeIdByRole[role];
          if (refereeId)
            drafts.push({ matchId, role, refereeId, kickoffAt, season, isDraft: true });
        }
      }
      return drafts;
    },

    save: (drafts) => writeRows(database, 'drafts', drafts, ['matchId', 'role']),

    async delete(filter) {
      const result = await sql`delete from drafts where ${matchDrafts(filter)}`.execute(database);
      return Number(result.numAffectedRows);
    },
  };
}
