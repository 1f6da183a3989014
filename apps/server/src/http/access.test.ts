import { randomUUID } from 'node:crypto';
import { difference } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { expect } from 'vitest';
import { ApiClient } from '../../test/api-client';
import { test } from '../../test/fixtures';
import { recordRoutes, type RegisteredRoute } from '../../test/route-table';

const ADMINS = ['admin'];
const STAFF = ['assigner', 'admin'];
const REFEREES = ['referee'];
const SIGNED_IN = ['referee', 'assigner', 'admin'];
const EVERYONE = ['signedOut', 'deactivated', ...SIGNED_IN];

/** Independent of the endpoint definitions, so that a wrong `access` in one fails a test. */
const CALLERS_BY_ROUTE: Record<string, string[]> = {
  'GET /health': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'GET /association': EVERYONE,
  'POST /auth/code': EVERYONE,
  'POST /auth/verify': EVERYONE,
  'GET /calendar-feeds/:token/matches.ics': EVERYONE,

  'POST /auth/sign-out': SIGNED_IN,
  'GET /users/me': SIGNED_IN,
  'PATCH /users/me': SIGNED_IN,
  'POST /users/me/email/code': SIGNED_IN,
  'POST /users/me/email/verify': SIGNED_IN,
  'GET /users/me/sessions': SIGNED_IN,
  'GET /users/me/data': SIGNED_IN,
  'DELETE /sessions/:id': SIGNED_IN,
  'GET /sync': SIGNED_IN,
  'GET /events': SIGNED_IN,
  'GET /notifications': SIGNED_IN,
  'POST /notifications/delivered': SIGNED_IN,
  'GET /matches/:id': SIGNED_IN,
  'GET /users/:id/availability': SIGNED_IN,
  'POST /users/:id/availability': SIGNED_IN,
  'PUT /availability/:id': SIGNED_IN,
  'DELETE /availability/:id': SIGNED_IN,

  'POST /assignments/:id/accept': REFEREES,
  'POST /assignments/:id/decline': REFEREES,
  'POST /assignments/:id/seen': REFEREES,
  'POST /assignments/:id/request-release': REFEREES,
  'POST /alerts/read': REFEREES,
  'GET /users/me/calendar-feed': REFEREES,
  'POST /users/me/calendar-feed': REFEREES,
  'DELETE /users/me/calendar-feed': REFEREES,

  'GET /users': STAFF,
  'POST /users': STAFF,
  'GET /users/:id': STAFF,
  'PATCH /users/:id': STAFF,
  'GET /users/:id/assignments': STAFF,
  'GET /users/:id/timeline': STAFF,
  'GET /users/:id/sessions': STAFF,
  'DELETE /users/:id/sessions': STAFF,
  'POST /users/:id/invitation': STAFF,
  'POST /users/:id/retry-mail': STAFF,
  'GET /time-zones': STAFF,
  'GET /invitations': STAFF,
  'POST /invitations': STAFF,
  'GET /stadiums': STAFF,
  'POST /stadiums': STAFF,
  'PATCH /stadiums/:id': STAFF,
  'DELETE /stadiums/:id': STAFF,
  'GET /teams': STAFF,
  'POST /teams': STAFF,
  'PATCH /teams/:id': STAFF,
  'DELETE /teams/:id': STAFF,
  'GET /competitions': STAFF,
  'POST /competitions': STAFF,
  'PATCH /competitions/:id': STAFF,
  'DELETE /competitions/:id': STAFF,
  'GET /competitions/:id/rounds': STAFF,
  'GET /competitions/:id/fairness': STAFF,
  'GET /matches': STAFF,
  'POST /matches': STAFF,
  'PATCH /matches/:id': STAFF,
  'POST /matches/:id/edit-preview': STAFF,
  'POST /matches/:id/cancel': STAFF,
  'POST /matches/:id/postpone': STAFF,
  'POST /matches/:id/reinstate': STAFF,
  'POST /matches/:id/crew': STAFF,
  'POST /matches/:id/crew-corrections': STAFF,
  'GET /matches/:id/candidates': STAFF,
  'GET /matches/:id/timeline': STAFF,
  'POST /assignments/:id/withdraw': STAFF,
  'POST /assignments/:id/resend': STAFF,
  'POST /assignments/:id/refuse-release': STAFF,
  'GET /alerts': STAFF,
  'POST /alerts': STAFF,
  'GET /alerts/:id': STAFF,
  'GET /attention': STAFF,
  'GET /board': STAFF,
  'GET /board/start': STAFF,
  'PATCH /drafts': STAFF,
  'POST /drafts/clear': STAFF,
  'GET /board/send-summary': STAFF,
  'POST /drafts/send': STAFF,
  'POST /proposals': STAFF,
  'GET /proposals/:id': STAFF,
  'POST /proposals/:id/discard': STAFF,
  'POST /imports': STAFF,
  'POST /imports/:kind': STAFF,
  'GET /imports/:kind/template': STAFF,
  'GET /exports/appointments': STAFF,
  'GET /exports/appointment-sheet': STAFF,
  'GET /exports/match-counts': STAFF,
  'GET /exports/referees': STAFF,

  'POST /users/:id/anonymise': ADMINS,
};

function getRouteKey({ method, path }: RegisteredRoute) {
  return `${method === 'HEAD' ? 'GET' : method} ${path}`;
}

/** The request names no real record and has no body, so 400 and 404 count as admitted. */
async function getAccessOutcome(api: ApiClient, { method, path }: RegisteredRoute) {
  const { status, body } = await api.fetchPath(path.replace(/:\w+/g, randomUUID()), { method });
  await body?.cancel();
  return [200, 400, 404].includes(status) ? 'admitted' : status;
}

test('the access table lists every registered route', async ({ startPeerServer }) => {
  const { routes } = await recordRoutes(startPeerServer);

  expect(difference(routes.map(getRouteKey), Object.keys(CALLERS_BY_ROUTE))).toEqual([]);
});

test('each route admits exactly the callers in the access table', async ({
  department,
  startPeerServer,
}) => {
  const { server, routes } = await recordRoutes(startPeerServer);
  const formerAdmin = await department.createAssigner({ role: 'admin' });
  const userByCaller = {
    signedOut: null,
    deactivated: await department.updateUser(formerAdmin, { active: false }),
    referee: await department.createReferee(),
    assigner: await department.createAssigner(),
    admin: department.admin,
  };

  for (const route of routes) {
    const outcomeByCaller: Record<string, unknown> = {};
    for (const [caller, user] of Object.entries(userByCaller)) {
      // Each request has a session of its own, because one of the routes signs out.
      const token = user ? (await department.signIn(user)).api.token : undefined;
      outcomeByCaller[caller] = await getAccessOutcome(new ApiClient(server.url, token), route);
    }

    const expectedOutcomes = mapValues(userByCaller, (user, caller) => {
      if (CALLERS_BY_ROUTE[getRouteKey(route)]?.includes(caller)) return 'admitted';
      return user?.active ? 403 : 401;
    });
    expect.soft(outcomeByCaller, `${route.method} ${route.path}`).toEqual(expectedOutcomes);
  }
});
