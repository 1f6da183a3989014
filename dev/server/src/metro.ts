import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { DevOptions } from './options';

const APP_DIRECTORY = new URL('../../app/', import.meta.url);

export interface Metro {
  /** Rejects if the process ends with a non-zero exit code. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

export function startMetro({ appPort, apiUrl, isLan }: DevOptions): Metro {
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
    exited: exitEvent.then(() => {
      if (child.exitCode) throw new Error(`expo start ended with exit code ${child.exitCode}`);
    }),
    async stop() {
      child.kill();
      await exitEvent;
    },
  };
}
