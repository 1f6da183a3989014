import { once } from 'node:events';
import { formatBanner } from './banner';
import { startDevServer } from './dev-server';
import { assertAppPortFree, startMetro } from './metro';
import { readDevOptions } from './options';

async function runDevEnvironment(): Promise<void> {
  const options = readDevOptions(process.argv.slice(2), process.env);
  if (!options.isBuilt) await assertAppPortFree(options);
  console.log('Starting Centrespot…');
  const server = await startDevServer(options, console.log);
  const metro = options.isBuilt ? null : startMetro(options);
  void Promise.resolve(metro?.ready).then(() => console.log(formatBanner(options, server.logins)));

  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal));
  try {
    await Promise.race(metro ? [...signals, metro.exited] : signals);
  } finally {
    await Promise.all([metro?.stop(), server.close()]);
  }
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
