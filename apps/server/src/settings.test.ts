import { expect, test } from 'vitest';
import { TEST_ENVIRONMENT } from '../test/test-server';
import { readSettings, type Environment } from './settings';

function readWith(environment: Environment) {
  return readSettings({ ...TEST_ENVIRONMENT, ...environment }, null);
}

test.for([
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'PUBLIC_URL',
  'ASSOCIATION_NAME',
  'ASSOCIATION_TIME_ZONE',
  'ASSOCIATION_COUNTRY',
])('the error for an empty environment names %s', (name) => {
  expect(() => readSettings({}, null)).toThrow(`${name} is not set`);
});

test.for([
  ['DATABASE_URL', 'mysql://localhost/referees'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', 'referees'],
  ['PUBLIC_URL', 'https://example.org/referees'],
  ['ASSOCIATION_TIME_ZONE', 'Europe/Harwick'],
  ['ASSOCIATION_COUNTRY', 'UK'],
  ['ASSOCIATION_LANGUAGE', 'xx'],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'loud'],
] as const)('%s=%s is refused by name', ([name, value]) => {
  expect(() => readWith({ [name]: value })).toThrow(name);
});

test('an error does not repeat a password', () => {
  expect(() => readWith({ SMTP_URL: 'user:hunter2@mail.example.org' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(readWith({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    corsOrigins: [],
    trustedProxies: [],
  });
});

test('the default rate limit leaves room for a script that makes 2,000 calls a minute', () => {
  expect(readWith({ RATE_LIMIT_PER_MINUTE: '' }).rateLimitPerMinute).toBeGreaterThan(2000);
});

test('values are accepted as operators write them', () => {
  const settings = readWith({
    PUBLIC_URL: 'https://Referees.example.org/',
    ASSOCIATION_COUNTRY: 'es',
    CORS_ORIGINS: 'https://a.example.org/, https://b.example.org',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });

  expect(settings).toMatchObject({
    publicUrl: 'https://referees.example.org',
    association: { country: 'ES' },
    corsOrigins: ['https://a.example.org', 'https://b.example.org'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});
