import { startProductionServer } from './production-server';
import { systemClock } from './services';

// date-fns-tz formats through the process's zone, and is an hour off for a time that zone skips.
process.env.TZ = 'UTC';

try {
  const server = await startProductionServer(process.env, systemClock);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(`Centrespot cannot start:\n${(error as Error).message}`);
  process.exit(1);
}
