import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { createLogger } from './logger';

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('error', { write: (line) => lines.push(line) }) };
}

test('a client that disconnects during a compressed response is not logged', async () => {
  const { lines, logger } = createRecordingLogger();
  const body = new PassThrough();
  const app = await Fastify({ loggerInstance: logger, forceCloseConnections: true }).register(
    compress,
  );
  app.get('/', (_request, reply) => reply.type('text/plain').send(body));
  body.write('The response never ends.');
  const response = await fetch(await app.listen({ host: '127.0.0.1', port: 0 }));

  await Promise.all([once(body, 'close'), response.body!.cancel()]);
  await app.close();

  expect(lines).toEqual([]);
});

test('any other error is logged', () => {
  const { lines, logger } = createRecordingLogger();

  logger.error(new Error('disk full'));

  expect(lines).toEqual([expect.stringContaining('disk full')]);
});
