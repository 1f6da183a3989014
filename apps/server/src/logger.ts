import { pino, type DestinationStream, type LogFn, type Logger } from 'pino';

/** Under load, a write for each line costs as much as a database query. */
const BUFFERED_OUTPUT = { sync: false, minLength: 4096, periodicFlush: 250 };

/** Keeps an allowlist of fields: a database error's `detail` and `where` can quote a whole row. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** @fastify/compress logs an error whenever a client disconnects during a response. */
function skipClientDisconnects(this: Logger, args: Parameters<LogFn>, writeLog: LogFn): void {
  const [subject] = args;
  if (subject instanceof Error && subject.message === 'premature close') return;
  writeLog.apply(this, args);
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(BUFFERED_OUTPUT),
): Logger {
  const hooks = { logMethod: skipClientDisconnects };
  return pino({ level, hooks, serializers: { err: serializeError } }, destination);
}
