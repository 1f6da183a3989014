import type { User } from '@centrespot/domain/users/types';
import type { DevOptions } from './options';

export function formatBanner(options: DevOptions, logins: readonly User[]): string {
  const storeDescription = options.databaseUrl
    ? 'PostgreSQL at DEV_DATABASE_URL'
    : 'in memory, reset at each start (set DEV_DATABASE_URL to use PostgreSQL)';
  const phoneDescription = options.isLan
    ? `exp://${options.hostname}:${options.appPort} in Expo Go`
    : 'start with `npm run dev -- --lan`';
  return [
    '',
    `  App      ${options.appUrl}${options.isBuilt ? '' : ' (the first load takes a minute to bundle)'}`,
    ...(options.isBuilt ? [] : [`  Phone    ${phoneDescription}`]),
    `  API      ${options.apiUrl}`,
    `  Mailbox  http://localhost:${options.mailboxPort}`,
    `  Store    ${storeDescription}`,
    '',
    '  Test logins. Each code is printed here and shown in the mailbox.',
    ...logins.map(
      ({ role, email, fullName }) => `  ${role.padEnd(9)}${email.padEnd(30)}${fullName}`,
    ),
    '',
  ].join('\n');
}
