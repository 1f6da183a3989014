import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { Competition, Stadium, Team } from '@centrespot/domain/catalog/types';
import type { Match } from '@centrespot/domain/matches/types';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { MemoryDatabase, MemoryTable } from './memory-database';

/** The tables that more than one repository reads. */
export interface SharedTables {
  users: MemoryTable<UserRecord>;
  stadiums: MemoryTable<Stadium>;
  teams: MemoryTable<Team>;
  competitions: MemoryTable<Competition>;
  matches: MemoryTable<Match>;
  assignments: MemoryTable<AssignmentRecord>;
}

export function getId(row: { id: string }): string {
  return row.id;
}

/** Follows a foreign key. */
export function getReferencedRow<Row extends object>(table: MemoryTable<Row>, id: string): Row {
  const row = table.get(id);
  if (!row) throw new Error(`Foreign key ${id} references no row`);
  return row;
}

export function createSharedTables(database: MemoryDatabase): SharedTables {
  return {
    users: database.createTable<UserRecord>(getId),
    stadiums: database.createTable<Stadium>(getId),
    teams: database.createTable<Team>(getId),
    competitions: database.createTable<Competition>(getId),
    matches: database.createTable<Match>(getId),
    assignments: database.createTable<AssignmentRecord>(getId),
  };
}
