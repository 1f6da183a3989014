import { parseArgs } from 'node:util';
import { DomainError } from '@centrespot/domain/common/errors';
import { createObjectSchema } from '@centrespot/domain/common/fields';
import { validateInput } from '@centrespot/domain/common/validation';
import { getTranslator, translateFieldErrors } from '@centrespot/domain/messages/translator';
import { emailField, fullNameField } from '@centrespot/domain/users/schemas';
import { restoreAdmin } from './features/users/restore-admin';
import { createLogger } from './logger';
import { systemClock } from './services';
import { readDatabaseUrl } from './settings';
import { openPostgresStore } from './store/postgres/postgres-store';

const USAGE = 'Usage: npm run admin -- create --email EMAIL --name NAME';

const createOptionsSchema = createObjectSchema({
  email: emailField.required(),
  name: fullNameField.required(),
});

async function runCreateCommand(options: unknown): Promise<void> {
  const result = validateInput(createOptionsSchema, options);
  if (!result.isValid) {
    const optionNames = Object.keys(result.fields).map((name) => `--${name}`);
    throw new Error(`Missing or invalid option: ${optionNames.join(', ')}\n${USAGE}`);
  }
  const { email, name } = result.value;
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

function describeError(error: Error): string {
  if (!(error instanceof DomainError)) return error.message;
  const t = getTranslator('en');
  const { fields } = error.details;
  return fields
    ? Object.values(translateFieldErrors(fields, t)).join('\n')
    : t(`errors.${error.code}`);
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (positionals.join(' ') !== 'create') throw new Error(USAGE);
  await runCreateCommand(values);
} catch (error) {
  console.error(describeError(error as Error));
  process.exitCode = 1;
}
