import type { CatalogKind } from '@centrespot/domain/catalog/types';
import { sql } from 'kysely';
import type { CatalogRepositories, CatalogRepository } from '../catalog';
import type { Database, Tables } from './database';
import { matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

function createCatalogRepository<Kind extends CatalogKind>(
  database: Database,
  kind: Kind,
): CatalogRepository<Tables[Kind]> {
  return {
    async list({ ids }) {
      const { rows } = await sql<Tables[Kind]>`
        select * from ${sql.id(kind)} where ${matchAll([matchAny('id', ids)])}`.execute(database);
      return rows;
    },

    async lock(ids) {
      // `for update` conflicts with the `for key share` lock that a foreign key check takes.
      const { rows } = await sql<Tables[Kind]>`
        select * from ${sql.id(kind)} where id = any(${ids}) order by id for update`.execute(
        database,
      );
      return rows;
    },

    save: (records) => writeRows(database, kind, records, ['id']),

    async delete(id) {
      await sql`delete from ${sql.id(kind)} where id = ${id}`.execute(database);
    },
  };
}

export function createCatalogRepositories(database: Database): CatalogRepositories {
  return {
    stadiums: createCatalogRepository(database, 'stadiums'),
    teams: createCatalogRepository(database, 'teams'),
    competitions: createCatalogRepository(database, 'competitions'),
  };
}
