import swagger from '@fastify/swagger';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import manifest from '../../package.json';
import type { ServerSettings } from '../settings';

function describeEndpoint({ summary, access, query, body }: Endpoint): FastifySchema {
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body) }),
  };
}

/** Serves `/openapi.json`, generated from the endpoints that are registered after this call. */
export async function registerOpenApi(
  app: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Centrespot API', version: manifest.version },
      servers: [{ url: settings.publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => {
      const endpoint = route.config?.endpoint;
      return { url, schema: endpoint ? describeEndpoint(endpoint) : { hide: true } };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
