import swagger from '@fastify/swagger';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import type { Access } from '@centrespot/domain/users/abilities';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Schema } from 'yup';
import manifest from '../../package.json' with { type: 'json' };
import type { ServerSettings } from '../settings';
import endpointTypes from './endpoint-types.generated.json' with { type: 'json' };

interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  default?: unknown;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

/** What `openapi/generate.ts` reads from the types and doc comments of an endpoint. */
export interface Operation {
  operationId: string;
  tag: string;
  description?: string;
  /** Absent for a file or a stream. */
  response?: object;
}

const OPERATION_BY_ROUTE: Record<string, Operation> = endpointTypes.operations;
const COMPONENT_SCHEMAS: Record<string, object> = endpointTypes.schemas;

const DESCRIPTION_BY_ACCESS: Record<Access, string> = {
  public: 'Needs no bearer token.',
  user: 'For any signed-in user.',
  referee: 'For referees.',
  staff: 'For assigners and admins.',
  admin: 'For admins.',
};

const IDEMPOTENCY_HEADERS = {
  type: 'object',
  properties: {
    'Idempotency-Key': {
      type: 'string',
      description: 'A request repeated with the same key returns the first response.',
    },
  },
};

/**
 * The converter gives every object a default and `mixed()` an empty list of types, and it leaves
 * null out of a nullable `enum`.
 */
function correctConvertedSchema({ items, properties, ...schema }: JsonSchema): JsonSchema {
  if (schema.type === 'object') delete schema.default;
  if (schema.type?.length === 0) delete schema.type;
  return {
    ...schema,
    ...(schema.enum && schema.type?.includes('null') && { enum: [...schema.enum, null] }),
    ...(items && { items: correctConvertedSchema(items) }),
    ...(properties && { properties: mapValues(properties, correctConvertedSchema) }),
  };
}

function describeInput(schema: Schema): JsonSchema {
  return correctConvertedSchema(convertSchema(schema) as JsonSchema);
}

/** A query parameter that is not a scalar is sent as JSON. */
function describeQuery(query: Schema): JsonSchema {
  const schema = describeInput(query);
  const properties = mapValues(schema.properties ?? {}, (parameter) => {
    const isScalar = parameter.type && !parameter.items && !parameter.properties;
    return isScalar ? parameter : { ...parameter, 'x-consume': 'application/json' };
  });
  return { ...schema, properties };
}

function describeContent(mediaType: string, schema: object = { type: 'string' }): object {
  return { content: { [mediaType]: { schema } } };
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const { method, path, summary, access, query, body, requestMediaType } = endpoint;
  const operation = OPERATION_BY_ROUTE[`${method} ${path}`];
  const { responseMediaType = operation?.response ? 'application/json' : '*/*' } = endpoint;
  return {
    operationId: operation?.operationId,
    tags: operation && [operation.tag],
    summary,
    description: compact([DESCRIPTION_BY_ACCESS[access], operation?.description]).join(' '),
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    ...(endpoint.supportsIdempotencyKey && { headers: IDEMPOTENCY_HEADERS }),
    ...(query && { querystring: describeQuery(query) }),
    ...(body && { body: describeInput(body) }),
    ...(requestMediaType && { body: describeContent(requestMediaType) }),
    response: {
      200: { description: 'Success', ...describeContent(responseMediaType, operation?.response) },
      default: {
        description: 'A refusal or a failure, which `code` identifies',
        ...describeContent('application/json', { $ref: '#/components/schemas/ErrorBody' }),
      },
    },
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
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
        schemas: COMPONENT_SCHEMAS,
      },
    },
    transform: ({ url, route }) => {
      const endpoint = route.config?.endpoint;
      return { url, schema: endpoint ? describeEndpoint(endpoint) : { hide: true } };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
