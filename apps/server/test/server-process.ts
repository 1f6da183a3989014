import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../src/settings';
import { START_ENVIRONMENT, START_FLAGS } from './start-flags';
import { TEST_ENVIRONMENT } from './test-server';

const ENTRY_PATH = fileURLToPath(new URL('../dist/main.js', import.meta.url));
const METRICS_TOKEN = 'metrics-token-of-the-drills';

/** The built server as a child process. It keeps its port across restarts. */
export class ServerProcess {
  url = 'http://127.0.0.1:0';
  private child?: ChildProcess;

  constructor(private readonly environment: Environment) {}

  async start() {
    const PORT = new URL(this.url).port;
    const child = spawn(process.execPath, [...START_FLAGS, ENTRY_PATH], {
      env: {
        ...process.env,
        ...START_ENVIRONMENT,
        ...TEST_ENVIRONMENT,
        ...this.environment,
        HOST: '127.0.0.1',
        PORT,
        METRICS_TOKEN,
        LOG_LEVEL: 'info',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    this.url = await new Promise<string>((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
      createInterface({ input: child.stdout }).on('line', (line) => {
        const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (url) resolve(url);
      });
    });
  }

  /** Returns the exit code, which is null if `signal` ended the process. */
  async stop(signal: 'SIGKILL' | 'SIGTERM') {
    const { child } = this;
    if (child?.kill(signal)) await once(child, 'exit');
    return child?.exitCode;
  }

  async readMetric(name: string) {
    const headers = { Authorization: `Bearer ${METRICS_TOKEN}` };
    const text = await (await fetch(`${this.url}/metrics`, { headers })).text();
    return Number(new RegExp(`^${name} (\\S+)$`, 'm').exec(text)?.[1]);
  }
}
