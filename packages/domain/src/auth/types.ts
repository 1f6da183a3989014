import type { Timestamp } from '../common/time';
import type { User } from '../users/types';

export type CodePurpose = 'sign_in' | 'email_change';

/** The current one-time code of an e-mail address, with the state of its rate limits. */
export interface OneTimeCodeRecord {
  email: string;
  userId: string;
  purpose: CodePurpose;
  /** Null until the mail is sent: the code is generated then, so that no queue holds it. */
  codeHash: string | null;
  expiresAt: Timestamp;
  attemptCount: number;
  requestTimes: Timestamp[];
  failureTimes: Timestamp[];
  /** When the next delivery attempt is due. Null once the mail was sent or abandoned. */
  mailDueAt: Timestamp | null;
  mailAttemptCount: number;
}

export interface SessionRecord {
  id: string;
  userId: string;
  tokenHash: string;
  deviceName: string | null;
  createdAt: Timestamp;
  lastUsedAt: Timestamp;
}

export interface SignInResult {
  token: string;
  user: User;
}
