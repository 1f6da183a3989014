import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import type { Environment } from '@centrespot/server/settings';

export interface DevOptions {
  /** Null selects the in-memory store. */
  databaseUrl: string | null;
  isEmpty: boolean;
  isLan: boolean;
  /** Serve the production web build instead of starting Metro. */
  isBuilt: boolean;
  apiPort: number;
  appPort: number;
  mailboxPort: number;
  hostname: string;
  apiUrl: string;
  /** Ends with a slash. */
  appUrl: string;
}

function parsePort(optionName: string, text: string | undefined, defaultPort: number): number {
  const port = Number(text ?? defaultPort);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error(`--${optionName} is invalid; expected an integer from 1 to 65535`);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

export function readDevOptions(args: string[], environment: Environment): DevOptions {
  const { values } = parseArgs({
    args,
    options: {
      empty: { type: 'boolean', default: false },
      lan: { type: 'boolean', default: false },
      built: { type: 'boolean', default: false },
      port: { type: 'string' },
      'app-port': { type: 'string' },
      'mailbox-port': { type: 'string' },
    },
  });
  const apiPort = parsePort('port', values.port, 3000);
  const appPort = parsePort('app-port', values['app-port'], 8081);
  const hostname = values.lan ? findLanAddress() : 'localhost';
  const apiUrl = `http://${hostname}:${apiPort}`;
  return {
    databaseUrl: environment.DEV_DATABASE_URL || null,
    isEmpty: values.empty,
    isLan: values.lan,
    isBuilt: values.built,
    apiPort,
    appPort,
    mailboxPort: parsePort('mailbox-port', values['mailbox-port'], apiPort + 1),
    hostname,
    apiUrl,
    appUrl: values.built ? `${apiUrl}/app/` : `http://${hostname}:${appPort}/`,
  };
}
