import { buildUserRecord } from '@centrespot/domain/users/user-record';
import type { Services } from '@centrespot/server/services';
import { getClientConfig } from '@centrespot/server/store/postgres/pool';
import { openPostgresStore } from '@centrespot/server/store/postgres/postgres-store';
import type { Store } from '@centrespot/server/store/store';
import pg from 'pg';
import { seedDemoAssociation } from './demo/demo-association';
import { LOGINS } from './logins';
import { createMemoryStore } from './store/memory-store';

/** The id of the first admin, which marks a database as one that this entry point set up. */
const DEV_ADMIN_ID = 'de7de7de-0000-4000-8000-000000000001';

/** Runs before the migrations, so that a refused database is not modified. */
async function assertDevDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DEV_DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    const tables = await client.query(`select where to_regclass('users') is not null`);
    if (tables.rowCount === 0) return;
    const foreignUsers = await client.query('select from users having bool_and(id::text <> $1)', [
      DEV_ADMIN_ID,
    ]);
    if (foreignUsers.rowCount === 0) return;
    throw new Error(
      'The database at DEV_DATABASE_URL has users that `npm run dev` did not set up; expected an empty database',
    );
  } finally {
    await client.end();
  }
}

export async function openDevStore(
  databaseUrl: string | null,
  logger: Services['logger'],
): Promise<Store> {
  if (databaseUrl === null) return createMemoryStore();
  await assertDevDatabase(databaseUrl);
  return openPostgresStore(databaseUrl, logger);
}

/** Fills an empty store in one transaction, so that an interrupted start leaves it empty. */
export function seedStore(services: Services, isEmpty: boolean): Promise<void> {
  return services.store.runTransaction(async (transaction) => {
    const users = await transaction.users.list({ limit: 1 });
    if (users.length > 0) return;

    const adminFields = { ...LOGINS.admin, id: DEV_ADMIN_ID, role: 'admin' as const };
    const admin = buildUserRecord(adminFields, services.clock.getNow());
    await transaction.users.save([admin]);
    if (isEmpty) return;

    const store: Store = {
      ...services.store,
      ...transaction,
      runTransaction: (work) => work(transaction),
    };
    await seedDemoAssociation({ ...services, store }, admin);
  });
}
