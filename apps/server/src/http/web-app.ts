import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Files in these directories have a content hash in their name. */
const IMMUTABLE_PATH_PATTERN = /^(_expo\/static|assets)\//;

/** Serves the single-page web build under `/app/`. A path without an extension is an app route. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDirectory, serve: false, preCompressed: true });
  const options = { config: { rateLimit: false as const, isWebContent: true } };

  for (const path of ['/', '/app'])
    app.get(path, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (IMMUTABLE_PATH_PATTERN.test(path))
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(extname(path) === '' ? 'index.html' : path);
  });
}
