import pg from 'pg';
import { vi } from 'vitest';
import { getClientConfig } from '../src/store/postgres/pool';

/** Blocks every write and row lock on `table` until `release` is called. Reads go on. */
export async function lockTable(databaseUrl: string, table: string) {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect();
  await client.query(`begin; lock table ${table} in exclusive mode`);

  async function countBlockedTransactions() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    waitUntilBlocked: (transactionCount: number) =>
      vi.waitUntil(async () => (await countBlockedTransactions()) === transactionCount, {
        timeout: 10_000,
        interval: 10,
      }),
    release: () => client.end(),
  };
}

/** Starts two requests in order, and lets neither commit until both transactions are open. */
export async function raceRequests<First, Second>(
  databaseUrl: string,
  sendFirst: () => Promise<First>,
  sendSecond: () => Promise<Second>,
) {
  const lock = await lockTable(databaseUrl, 'audit_entries');
  try {
    const first = sendFirst();
    await lock.waitUntilBlocked(1);
    const second = sendSecond();
    await lock.waitUntilBlocked(2);
    return Promise.all([first, second]);
  } finally {
    await lock.release();
  }
}
