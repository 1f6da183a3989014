import { Validator } from '@seriousme/openapi-schema-validator';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { Ajv2020 } from 'ajv/dist/2020';
import { describe, expect } from 'vitest';
import { extractEndpointTypes } from '../../openapi/extract-endpoint-types';
import { test } from '../../test/fixtures';
import { recordRoutes } from '../../test/route-table';
import type { TestServer } from '../../test/test-server';
import { getSync, requestRelease } from '../../test/user-actions';
import endpointTypes from './endpoint-types.generated.json';

async function fetchDocument(server: TestServer) {
  return (await server.anonymousApi.fetchPath('/openapi.json')).json();
}

function listSchemas(node: unknown): object[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    key === 'schema' ? [child] : listSchemas(child),
  );
}

/** Validates `value` against the JSON schema of a request body or response in the document. */
function listSchemaErrors(
  { components }: { components: object },
  { content }: { content: Record<string, { schema: object }> },
  value: unknown,
) {
  const ajv = new Ajv2020({ keywords: ['components'], validateFormats: false, strictTypes: false });
  ajv.validate({ ...content['application/json']!.schema, components }, value);
  return ajv.errors ?? [];
}

test('the generated response types match the source', async () => {
  expect(endpointTypes, 'Run: npm run openapi -w apps/server').toEqual(
    await extractEndpointTypes(),
  );
});

test('the document is valid OpenAPI 3.1', async ({ server }) => {
  expect(await new Validator().validate(await fetchDocument(server))).toEqual({ valid: true });
});

// OpenAPI's own schema accepts any object in the position of a JSON Schema.
test('every schema in the document is valid JSON Schema', async ({ server }) => {
  const { paths, components } = await fetchDocument(server);
  const ajv = new Ajv2020();

  const schemas = [...listSchemas(paths), ...Object.values<object>(components.schemas)];

  expect(schemas.filter((schema) => !ajv.validateSchema(schema))).toEqual([]);
});

test('every endpoint has an operation id of its own', async ({ startPeerServer }) => {
  const { server, routes } = await recordRoutes(startPeerServer);
  const { paths } = await fetchDocument(server);

  const operationIds = routes
    .filter(({ method, endpoint }) => method === endpoint?.method)
    .map(
      ({ method, path }) =>
        paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].operationId,
    );

  expect(operationIds).not.toContain(undefined);
  expect(new Set(operationIds).size).toBe(operationIds.length);
});

describe('a request schema', () => {
  test.for([
    { fields: { audienceCategory: null }, keywords: [] },
    { fields: { audienceCategory: 'junior' }, keywords: ['enum'] },
    { fields: { title: 'x'.repeat(81) }, keywords: ['maxLength'] },
    { fields: { title: undefined }, keywords: ['required'] },
  ])('reports $keywords for $fields', async ({ fields, keywords }, { server }) => {
    const document = await fetchDocument(server);
    const alert = { title: 'Fitness test', body: 'Saturday', ...fields };

    const errors = listSchemaErrors(document, document.paths['/alerts'].post.requestBody, alert);

    expect(errors.map(({ keyword }) => keyword)).toEqual(keywords);
  });
});

describe('a response schema', () => {
  test('accepts a real sync', async ({ server, department }) => {
    const document = await fetchDocument(server);
    const { referee, match, assignment } = await department.createAcceptedAssignment();
    await department.updateMatch(match, { notes: 'Use gate B' });
    await requestRelease(referee, assignment);

    const sync = await getSync(referee);

    expect(listSchemaErrors(document, document.paths['/sync'].get.responses[200], sync)).toEqual(
      [],
    );
  });

  test('refuses a wrong nested value', async ({ server, department }) => {
    const document = await fetchDocument(server);
    const sync = await getSync((await department.createPendingAssignment()).referee);
    Object.assign(sync.inbox[0]!.match, { status: 'abandoned' });

    const errors = listSchemaErrors(document, document.paths['/sync'].get.responses[200], sync);

    expect(errors).toMatchObject([{ instancePath: '/inbox/0/match/status' }]);
  });

  test('accepts a real refusal', async ({ server, department }) => {
    const document = await fetchDocument(server);
    const { referee, match } = await department.createPendingAssignment();
    const { id } = await department.createMatch({ kickoffAt: match.kickoffAt });

    const { body } = await department.admin.api.request(crewEndpoints.sendCrew, {
      params: { id },
      body: { crew: [{ role: 'main', refereeId: referee.id }] },
    });

    const { responses } = document.paths['/matches/{id}/crew'].post;
    expect(body.clashes).toHaveLength(1);
    expect(listSchemaErrors(document, responses.default, body)).toEqual([]);
  });
});
