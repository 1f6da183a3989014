import { randomUUID } from 'node:crypto';
import { buildUserRecord } from '@centrespot/domain/users/user-record';
import { range } from 'es-toolkit/math';
import { test as baseTest } from 'vitest';
import { createLogger } from '../src/logger';
import { systemClock } from '../src/services';
import { openPostgresStore } from '../src/store/postgres/postgres-store';
import type { Store } from '../src/store/store';
import { createTestDatabase, type TestDatabase } from './database';
import { Department, type TestUser } from './department';
import { ServerProcess } from './server-process';
import { startSmtpListener, type SmtpListener } from './smtp-listener';

interface Fixtures {
  database: TestDatabase;
  store: Store;
  relay: SmtpListener;
  startServer: () => Promise<ServerProcess>;
  server: ServerProcess;
  department: Department;
  /** Writes signed-in referees straight to the store, without invitations. */
  insertReferees: (count: number) => Promise<TestUser[]>;
}

/** Gives each drill its own database, SMTP relay and server process, on the system clock. */
export const test = baseTest.extend<Fixtures>({
  database: async ({}, provide) => {
    const database = await createTestDatabase();
    await provide(database);
    await database.drop();
  },
  store: async ({ database }, provide) => {
    const store = await openPostgresStore(database.url, createLogger('silent'));
    await provide(store);
    await store.close();
  },
  relay: async ({}, provide) => {
    const relay = await startSmtpListener();
    await provide(relay);
    await relay.close();
  },
  startServer: async ({ database, relay }, provide) => {
    const servers: ServerProcess[] = [];
    await provide(async () => {
      const server = new ServerProcess({ DATABASE_URL: database.url, SMTP_URL: relay.url });
      servers.push(server);
      await server.start();
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },
  server: async ({ startServer }, provide) => {
    await provide(await startServer());
  },
  department: async ({ server, store }, provide) => {
    await provide(await Department.create({ store, clock: systemClock, url: server.url }));
  },
  insertReferees: async ({ store, department }, provide) => {
    await provide(async (count) => {
      const users = range(count).map((index) =>
        buildUserRecord(
          {
            id: randomUUID(),
            role: 'referee',
            fullName: `Referee ${index}`,
            email: `referee${index}@example.org`,
          },
          systemClock.getNow(),
        ),
      );
      await store.users.save(users);
      const referees: TestUser[] = [];
      for (const user of users) referees.push(await department.signIn(user));
      return referees;
    });
  },
});

export async function countQueuedMail(store: Store) {
  return (await store.notifications.summarizeMailQueue()).queuedCount;
}
