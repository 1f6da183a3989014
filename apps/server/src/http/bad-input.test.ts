import { crc32 } from 'node:zlib';
import type { Endpoint } from '@centrespot/domain/common/endpoint';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { hasAccess } from '@centrespot/domain/users/abilities';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Department } from '../../test/department';
import { test } from '../../test/fixtures';
import {
  anyEdgeString,
  createInput,
  createObjectInput,
  findHintedValues,
  type ValueHints,
} from '../../test/generated-input';
import { recordRoutes } from '../../test/route-table';

const REQUESTS_PER_SCHEMA = 40;
const REQUESTS_WITHOUT_SCHEMA = 6;
/** Each download starts a worker thread, which takes far longer than any other request. */
const MAX_DOWNLOADS_PER_ROUTE = 4;

/** Creates records for one route, because its requests may cancel, deactivate or delete them. */
async function createScenario(department: Department) {
  const { referee, match, assignment } = await department.createPendingAssignment();
  const hints: ValueHints = [
    [/^(users\/|.*refereeId)/i, [referee.id, (await department.createReferee()).id]],
    [/^(matches\/|matchId)/, [match.id]],
    [/^(assignments\/|replaces$)/, [assignment.id]],
    [/^(stadiums\/|.*stadiumId)/i, [match.stadiumId]],
    [/^(teams\/|.*teamId)/i, [match.homeTeamId, match.awayTeamId]],
    [/^(competitions\/|competitionId)/, [match.competitionId]],
    [/Ids?$/, [match.id]],
    [/^imports\//, ['fixtures', 'referees', 'stadiums', 'teams']],
    [/^(kickoffAt|respondBy|from|to)$/, [match.kickoffAt, addDuration(match.kickoffAt, -HOUR_MS)]],
    [/Date$/, ['2030-03-31', '2999-12-31']],
    [/Time$/, ['00:00', '01:30']],
    [/^timeZone$/, ['Europe/London']],
    [/^(cursor|since)$/, ['1', match.id]],
    [/^email$/, [referee.email, `new-${referee.email}`]],
    [/^phone$/, ['07700 900123']],
    [/^code$/, ['123456']],
    [/^season$/, [2030]],
    [/^file$/, [btoa('Name\nHarwick')]],
  ];
  return { referee, hints };
}

function createPathArbitrary(path: string, hints: ValueHints) {
  const segments = path.split('/');
  const arbitraries = segments.map((segment, index) => {
    if (!segment.startsWith(':')) return fc.constant(segment);
    const badValue = anyEdgeString.map((text) => encodeURIComponent(text.toWellFormed()));
    const validValue = findHintedValues(hints, `${segments[index - 1]}/`) ?? fc.uuid();
    return fc.oneof(
      { arbitrary: validValue, weight: 10 },
      { arbitrary: badValue, weight: 2 },
      fc.constant('%ff%'),
    );
  });
  return fc.tuple(...arbitraries).map((parts) => parts.join('/'));
}

/** An array becomes a repeated parameter. */
function toQueryString(query: object) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .map((value) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  return new URLSearchParams(pairs).toString();
}

function generateRequests({ path, query, body }: Endpoint, hints: ValueHints, seed: number) {
  const anyBody = body ? createInput('', body.describe(), hints) : fc.jsonValue();
  const anyRequest = fc.record({
    path: createPathArbitrary(path, hints),
    queryString: query
      ? createObjectInput(query.describe(), hints).map(toQueryString)
      : fc.constant(''),
    body: anyBody.map((value) => JSON.stringify(value)),
    headers: fc.dictionary(
      fc.constantFrom('Accept-Language', 'Idempotency-Key', 'If-None-Match', 'Last-Event-ID'),
      fc.string(),
    ),
  });
  const numRuns = query || body ? REQUESTS_PER_SCHEMA : REQUESTS_WITHOUT_SCHEMA;
  return fc.sample(anyRequest, { seed, numRuns, unbiased: true });
}

test(
  'no route answers generated input with a server error',
  { timeout: 300_000 },
  async ({ department, startPeerServer }) => {
    const { routes } = await recordRoutes(startPeerServer);

    for (const { method, path, endpoint } of routes) {
      if (method !== endpoint?.method) continue;
      const { referee, hints } = await createScenario(department);
      const { api } = await department.signIn(
        hasAccess('referee', endpoint.access) ? referee : department.admin,
      );
      let downloadCount = 0;

      for (const request of generateRequests(endpoint, hints, crc32(`${method} ${path}`))) {
        const response = await api.fetchPath(`${request.path}?${request.queryString}`, {
          method,
          headers: { 'Content-Type': 'application/json', ...request.headers },
          body: method === 'GET' ? undefined : request.body,
        });
        await response.body?.cancel();

        expect.soft(response.status, `${method} ${JSON.stringify(request)}`).toBeLessThan(500);
        if (response.headers.has('Content-Disposition')) downloadCount += 1;
        if (downloadCount === MAX_DOWNLOADS_PER_ROUTE) break;
      }
    }
  },
);
