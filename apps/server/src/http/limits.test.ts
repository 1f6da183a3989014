import { describe, expect } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { test } from '../../test/fixtures';

const RATE_LIMIT = { RATE_LIMIT_PER_MINUTE: '2' };

function postTeam(api: ApiClient, body: string, contentType = 'application/json') {
  return api.fetchPath('/teams', {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
}

function buildTeamJson(extraValue = 'null') {
  return `{"name":"Harwick Town","shortName":"Harwick","extra":${extraValue}}`;
}

/** Sends one request per `X-Forwarded-For` value, in order, and returns the statuses. */
async function listStatuses(api: ApiClient, path: string, forwardedAddresses = ['', '', '']) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    const response = await api.fetchPath(path, { headers: { 'X-Forwarded-For': address } });
    statuses.push(response.status);
  }
  return statuses;
}

describe('a JSON body', () => {
  test.for([
    { byteCount: 256 * 1024, status: 200 },
    { byteCount: 256 * 1024 + 1, status: 413 },
  ])(
    'of $byteCount bytes answers $status',
    async ({ byteCount, status }, { server, department }) => {
      const response = await server.app.inject({
        method: 'POST',
        url: '/teams',
        headers: {
          authorization: `Bearer ${department.admin.api.token}`,
          'content-type': 'application/json',
        },
        body: buildTeamJson().padEnd(byteCount),
      });

      expect(response.statusCode).toBe(status);
    },
  );

  test.for([
    { depth: 16, status: 200 },
    { depth: 17, status: 400 },
    { depth: 100_000, status: 400 },
  ])('nested $depth deep answers $status', async ({ depth, status }, { department }) => {
    const body = buildTeamJson('['.repeat(depth - 1) + ']'.repeat(depth - 1));

    expect((await postTeam(department.admin.api, body)).status).toBe(status);
  });

  test.for([
    ['{"name":', 'application/json'],
    ['[]', 'application/json'],
    ['name=Harwick', 'application/x-www-form-urlencoded'],
  ] as const)('%s as %s is invalid', async ([body, contentType], { department }) => {
    const response = await postTeam(department.admin.api, body, contentType);

    expect(await response.json()).toMatchObject({
      code: 'invalid',
      fields: { body: expect.any(String) },
    });
  });

  test('may have keys named constructor and __proto__', async ({ department }) => {
    const body = buildTeamJson('1,"constructor":1,"__proto__":{"archived":true}');

    const response = await postTeam(department.admin.api, body);

    expect(await response.json()).toMatchObject({ name: 'Harwick Town', archived: false });
  });
});

describe('the rate limit', () => {
  test('answers 429 with Retry-After', async ({ startPeerServer }) => {
    const { anonymousApi } = await startPeerServer({ environment: RATE_LIMIT });
    await listStatuses(anonymousApi, '/association');

    const response = await anonymousApi.fetchPath('/association');

    expect(await response.json()).toMatchObject({ code: 'rate_limited' });
    expect(response.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  test('counts each token separately', async ({ department, startPeerServer }) => {
    const { url } = await startPeerServer({ environment: RATE_LIMIT });

    for (const { api } of [department.admin, await department.createReferee()]) {
      expect(await listStatuses(new ApiClient(url, api.token), '/sync')).toEqual([200, 200, 429]);
    }
  });

  test('counts requests with an unknown token', async ({ startPeerServer }) => {
    const { url } = await startPeerServer({ environment: RATE_LIMIT });

    expect(await listStatuses(new ApiClient(url, 'unknown'), '/sync')).toEqual([401, 401, 429]);
  });

  test.for([
    {
      name: 'ignores X-Forwarded-For from an untrusted peer',
      trustedProxies: '',
      addresses: ['192.0.2.1', '192.0.2.2', '192.0.2.3'],
      expected: [200, 200, 429],
    },
    {
      name: 'counts each client behind a trusted proxy',
      trustedProxies: '127.0.0.1',
      addresses: ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'],
      expected: [200, 200, 429, 200],
    },
    {
      name: "ignores the addresses that a client puts before the proxy's entry",
      trustedProxies: '127.0.0.1',
      addresses: ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
      expected: [200, 200, 429],
    },
  ])('$name', async ({ trustedProxies, addresses, expected }, { startPeerServer }) => {
    const environment = { ...RATE_LIMIT, TRUSTED_PROXIES: trustedProxies };
    const { anonymousApi } = await startPeerServer({ environment });

    expect(await listStatuses(anonymousApi, '/association', addresses)).toEqual(expected);
  });
});
