import { toTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer';
import type { ServerSettings } from './settings';
import type { Repositories, Store } from './store/store';

export interface Clock {
  getNow(): Timestamp;
}

export const systemClock: Clock = { getNow: () => toTimestamp(Date.now()) };

/** The dependencies that an entry point hands to the server. */
export interface Services {
  settings: ServerSettings;
  store: Store;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

/** What a use case receives. In a command, `store` is bound to the request's transaction. */
export interface UseCaseContext {
  store: Repositories;
  actor: UserRecord;
  now: Timestamp;
}

/** The context of code that timed work and the command line share with requests. */
export interface SystemContext extends Omit<UseCaseContext, 'actor'> {
  actor?: UserRecord;
}
