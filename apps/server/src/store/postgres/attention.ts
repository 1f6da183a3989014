import type { OpenRoles, SlotState } from '@centrespot/domain/attention/facts';
import { sql } from 'kysely';
import type { AttentionRepository } from '../attention';
import type { Database } from './database';

export function createAttentionRepository(database: Database): AttentionRepository {
  return {
    async listUnsettledSlots({ kickoffAfter, respondByUntil }) {
      const { rows } = await sql<SlotState>`
        with slots as (
          select * from assignments
          where "kickoffAt" > ${kickoffAfter}
            and (status in ('declined', 'expired', 'withdrawn')
              or (status = 'pending' and "respondBy" <= ${respondByUntil})
              or "releaseRequest" is not null or "seenMatchSnapshot" is not null)
          union
          select * from assignments
          where "kickoffAt" > ${kickoffAfter}
            and "refereeId" = any(array(select id from users where not active)))
        select slots.id, "matchId", "refereeId", slots.role, slots.status, "respondBy",
          slots."kickoffAt", "releaseRequest", "seenMatchSnapshot",
          users.active as "isRefereeActive", competitions.roles ? slots.role as "isRoleNeeded",
          stadiums.name as "stadiumName"
        from slots
        join users on users.id = "refereeId"
        join matches on matches.id = "matchId"
        join competitions on competitions.id = "competitionId"
        join stadiums on stadiums.id = "stadiumId"
        where matches.status = 'scheduled' and "creationIndex" = (
          select max("creationIndex") from assignments
          where "matchId" = slots."matchId" and role = slots.role)`.execute(database);
      return rows;
    },

    async listUnofferedRoles({ kickoffAfter, kickoffUntil }) {
      // `materialized` keeps the subquery from being evaluated again for the outer filter.
      const { rows } = await sql<OpenRoles>`
        with unoffered as materialized (
          select matches.id as "matchId", "kickoffAt",
            roles - array(select role from assignments where "matchId" = matches.id) as roles
          from matches join competitions on competitions.id = "competitionId"
          where status = 'scheduled'
            and "kickoffAt" > ${kickoffAfter} and "kickoffAt" <= ${kickoffUntil})
        select * from unoffered where roles <> '[]'`.execute(database);
      return rows;
    },
  };
}
