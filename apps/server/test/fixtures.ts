import { test as baseTest } from 'vitest';
import { openPostgresStore } from '../src/store/postgres/postgres-store';
import { createTestDatabase, runSql, truncateTables, type TestDatabase } from './database';
import { Department } from './department';
import {
  startTestServer,
  testLogger,
  type TestServer,
  type TestServerOptions,
} from './test-server';

interface Fixtures {
  database: TestDatabase;
  server: TestServer;
  department: Department;
  /** Starts another server on the database and the clock of `server`. */
  startPeerServer: (options?: TestServerOptions) => Promise<TestServer>;
}

/** Gives each test a server on empty PostgreSQL tables, and a department with one admin. */
export const test = baseTest.extend<Fixtures>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await runSql(database.url, `alter database ${database.name} set synchronous_commit = off`);
      await provide(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  server: async ({ database }, provide) => {
    const server = await startTestServer(await openPostgresStore(database.url, testLogger));
    await provide(server);
    await server.close();
    await truncateTables(database.url);
  },
  department: async ({ server }, provide) => {
    await provide(await Department.create(server));
  },
  startPeerServer: async ({ database, server }, provide) => {
    const peers: TestServer[] = [];
    await provide(async (options) => {
      const store = await openPostgresStore(database.url, options?.logger ?? testLogger);
      const peer = await startTestServer(store, { clock: server.clock, ...options });
      peers.push(peer);
      return peer;
    });
    for (const peer of peers) await peer.close();
  },
});
