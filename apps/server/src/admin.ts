import { parseArgs } from 'node:util';
import { DomainError } from '@centrespot/domain/common/errors';
import { createObjectSchema } from '@centrespot/domain/common/fields';
import { validateInput } from '@centrespot/domain/common/validation';
import { buildTestMail } from '@centrespot/domain/mail/system-mail';
import { getTranslator, translateFieldErrors } from '@centrespot/domain/messages/translator';
import { emailField, fullNameField } from '@centrespot/domain/users/schemas';
import type { Schema } from 'yup';
import { restoreAdmin } from './features/users/restore-admin';
import { createLogger } from './logger';
import { renderMail } from './mail/render-mail';
import { createSmtpMailer } from './mail/smtp-mailer';
import { systemClock } from './services';
import { readDatabaseUrl, readSettings } from './settings';
import { openPostgresStore } from './store/postgres/postgres-store';

const USAGE = `Usage:
  npm run admin -- create --email EMAIL --name NAME
  npm run admin -- test-mail --to EMAIL`;

function parseOptions<Options>(schema: Schema<Options>, options: unknown): Options {
  const result = validateInput(schema, options);
  if (result.isValid) return result.value;
  const optionNames = Object.keys(result.fields).map((name) => `--${name}`);
  throw new Error(`Missing or invalid option: ${optionNames.join(', ')}\n${USAGE}`);
}

async function runCreateCommand(options: unknown): Promise<void> {
  const { email, name } = parseOptions(
    createObjectSchema({ email: emailField.required(), name: fullNameField.required() }),
    options,
  );
  const store = await openPostgresStore(readDatabaseUrl(process.env), createLogger('error'));
  try {
    await store.runTransaction((transaction) =>
      restoreAdmin({ store: transaction, now: systemClock.getNow() }, email, name),
    );
    console.log(`${email} is an active admin and can sign in.`);
  } finally {
    await store.close();
  }
}

/** Bypasses the queue, so that the relay's answer reaches the operator at once. */
async function runTestMailCommand(options: unknown): Promise<void> {
  const { to } = parseOptions(createObjectSchema({ to: emailField.required() }), options);
  const settings = readSettings(process.env, null);
  const mailer = createSmtpMailer(settings.smtpUrl, settings.mailFrom);
  try {
    await mailer.sendMail(renderMail(to, buildTestMail(settings), settings.association));
    console.log(`The relay accepted a test mail for ${to}.`);
  } catch (error) {
    throw new Error(`Cannot send through SMTP_URL: ${(error as Error).message}`, { cause: error });
  } finally {
    mailer.close();
  }
}

function describeError(error: Error): string {
  if (!(error instanceof DomainError)) return error.message;
  const t = getTranslator('en');
  const { fields } = error.details;
  return fields
    ? Object.values(translateFieldErrors(fields, t)).join('\n')
    : t(`errors.${error.code}`);
}

const COMMANDS = new Map([
  ['create', runCreateCommand],
  ['test-mail', runTestMailCommand],
]);

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { email: { type: 'string' }, name: { type: 'string' }, to: { type: 'string' } },
  });
  const runCommand = COMMANDS.get(positionals.join(' '));
  if (!runCommand) throw new Error(USAGE);
  await runCommand(values);
} catch (error) {
  console.error(describeError(error as Error));
  process.exitCode = 1;
}
