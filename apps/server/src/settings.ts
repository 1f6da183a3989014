import { isIP } from 'node:net';
import { isSupportedCountry } from 'libphonenumber-js/min';
import type { Association } from '@centrespot/domain/association/types';
import { LANGUAGES } from '@centrespot/domain/messages/languages';
import { isTimeZone } from '@centrespot/domain/common/time-zone';
import {
  number,
  object,
  string,
  ValidationError,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';

export interface ServerSettings {
  host: string;
  port: number;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  association: Association;
  /** Origins other than `publicUrl` from which a browser may call the API. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  rateLimitPerMinute: number;
  /** The bearer token of `GET /metrics`, or null to serve no metrics. */
  metricsToken: string | null;
  /** The directory of the web build, or null to serve the API alone. */
  webDirectory: string | null;
}

export interface ProductionSettings extends ServerSettings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

function createSetting(
  expected: string,
  isValid: (value: string) => boolean,
): StringSchema<string> {
  return string()
    .trim()
    .required(({ path }) => `${path} is not set; expected ${expected}`)
    .test(
      'format',
      ({ path }) => `${path} is invalid; expected ${expected}`,
      (value) => !value || isValid(value),
    );
}

function createIntegerSetting(
  min: number,
  max: number,
  defaultValue: number,
): NumberSchema<number | undefined, object, number, 'd'> {
  const message = `\${path} is invalid; expected an integer from ${min} to ${max}`;
  return number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(defaultValue);
}

function isOrigin(value: string): boolean {
  return /^https?:\/\/[^/?#]+\/?$/.test(value) && URL.canParse(value);
}

function splitList(value: string): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

function isAddressRange(value: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

function createListSetting(
  expected: string,
  isValidItem: (item: string) => boolean,
): StringSchema<string | undefined, object, string, 'd'> {
  const message = `\${path} is invalid; expected a comma-separated list of ${expected}`;
  return string()
    .default('')
    .test('format', message, (value) => splitList(value).every(isValidItem));
}

const databaseSchema = object({
  DATABASE_URL: createSetting('a postgres:// URL', (value) => /^postgres(ql)?:\/\//.test(value)),
});

const environmentSchema = databaseSchema.shape({
  SMTP_URL: createSetting(
    'an smtp:// or smtps:// URL',
    (value) => /^smtps?:\/\/./.test(value) && URL.canParse(value),
  ),
  MAIL_FROM: createSetting('an e-mail address', (value) => /\S@\S/.test(value)),
  PUBLIC_URL: createSetting('an origin such as https://referees.example.org', isOrigin),
  ASSOCIATION_NAME: createSetting(
    'a name of at most 120 characters',
    (value) => value.length <= 120,
  ),
  ASSOCIATION_TIME_ZONE: createSetting('an IANA time zone such as Europe/Madrid', isTimeZone),
  ASSOCIATION_COUNTRY: createSetting('an ISO 3166 code such as ES', isSupportedCountry).uppercase(),
  ASSOCIATION_LANGUAGE: string().lowercase().oneOf(LANGUAGES).default('en'),
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535, 3000),
  CORS_ORIGINS: createListSetting('origins', isOrigin),
  TRUSTED_PROXIES: createListSetting('IP addresses or CIDR ranges', isAddressRange),
  RATE_LIMIT_PER_MINUTE: createIntegerSetting(1, 1e9, 6000),
  METRICS_TOKEN: string().matches(
    /^[!-~]{16,}$/,
    'METRICS_TOKEN is invalid; expected at least 16 ASCII characters without spaces',
  ),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

function parseEnvironment<Value>(schema: Schema<Value>, environment: Environment): Value {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  try {
    return schema.validateSync(Object.fromEntries(nonEmptyEntries), { abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error) ? new Error(error.errors.join('\n')) : error;
  }
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readSettings(
  environment: Environment,
  webDirectory: string | null,
): ProductionSettings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    logLevel: values.LOG_LEVEL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    association: {
      name: values.ASSOCIATION_NAME,
      timeZone: values.ASSOCIATION_TIME_ZONE,
      country: values.ASSOCIATION_COUNTRY,
      language: values.ASSOCIATION_LANGUAGE,
    },
    corsOrigins: splitList(values.CORS_ORIGINS).map((url) => new URL(url).origin),
    trustedProxies: splitList(values.TRUSTED_PROXIES),
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    metricsToken: values.METRICS_TOKEN ?? null,
    webDirectory,
  };
}
