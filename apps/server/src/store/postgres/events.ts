import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@centrespot/domain/common/time';
import { chunk } from 'es-toolkit/array';
import pg from 'pg';
import type { Logger } from 'pino';
import type { StoreEvent } from '../store';
import { getClientConfig } from './pool';

const CHANNEL = 'centrespot';
const RECONNECT_DELAY_MS = SECOND_MS;
/** A NOTIFY payload must be under 8,000 bytes, and an id takes 39. A crew change has two events. */
const MAX_EVENTS_PER_PAYLOAD = 2;
const MAX_IDS_PER_EVENT = 100;

function splitEvent(event: StoreEvent): StoreEvent[] {
  if (!('ids' in event)) return [event];
  return chunk(event.ids, MAX_IDS_PER_EVENT).map((ids) => ({ ...event, ids }));
}

export function buildNotifySql(events: readonly StoreEvent[]): string {
  return chunk(events.flatMap(splitEvent), MAX_EVENTS_PER_PAYLOAD)
    .map((batch) => `notify ${CHANNEL}, ${pg.escapeLiteral(JSON.stringify(batch))}`)
    .join(';');
}

/** Listens on a dedicated connection, reconnecting as needed. Returns the function that stops. */
export async function listenForEvents(
  databaseUrl: string,
  logger: Logger,
  onEvent: (event: StoreEvent) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(getClientConfig(databaseUrl));
    client.on('error', (error) => logger.warn({ err: error }, 'event subscription lost'));
    client.on('notification', ({ payload }) => {
      for (const event of JSON.parse(payload ?? '') as StoreEvent[]) onEvent(event);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    while (!isStopped) {
      try {
        await connect();
        onEvent({ type: 'subscription_restored' });
        return;
      } catch {
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  await connect();
  return () => {
    isStopped = true;
    return client.end();
  };
}
