import { startProductionServer } from './production-server';
import { systemClock } from './services';

try {
  const server = await startProductionServer(process.env, systemClock);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
} catch (error) {
  console.error(`Centrespot cannot start:\n${(error as Error).message}`);
  process.exit(1);
}
