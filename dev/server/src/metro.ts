import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import type { DevOptions } from './options';

const APP_DIRECTORY = new URL('../../app/', import.meta.url);
const POLL_INTERVAL_MS = 250;

export interface Metro {
  /** Resolves once Metro answers requests. */
  ready: Promise<void>;
  /** Rejects if the process ends with a non-zero exit code. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

/** Without a terminal, Expo reports a port in use as a prompt that it could not show. */
export async function assertAppPortFree({ hostname, appPort }: DevOptions): Promise<void> {
  const server = createServer();
  await once(server.listen(appPort, hostname), 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on --app-port ${appPort}: ${error.message}`);
  });
  await once(server.close(), 'close');
}

async function waitForResponse(url: URL): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    // `ref: false` lets the process exit if Metro is stopped before it answers.
    await delay(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

export function startMetro({ appPort, appUrl, apiUrl, isLan }: DevOptions): Metro {
  const expoCli = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const args = [expoCli, 'start', '--port', String(appPort), isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, args, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      CENTRESPOT_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Disables the DevTools download and the Bonjour announcement.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const exitEvent = once(child, 'exit');
  return {
    ready: waitForResponse(new URL('status', appUrl)),
    exited: exitEvent.then(() => {
      if (child.exitCode) throw new Error(`expo start ended with exit code ${child.exitCode}`);
    }),
    async stop() {
      child.kill();
      await exitEvent;
    },
  };
}
