import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps an allowlist of fields: a database error's `detail` and `where` can quote a whole row. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
