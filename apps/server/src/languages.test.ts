import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import type { ApiClient } from '../test/api-client';
import type { Department, TestUser } from '../test/department';
import { test } from '../test/fixtures';
import { importFile, listOutcomes } from '../test/import-files';
import { deliverMail } from '../test/mail';

const SPANISH_ASSOCIATION = { environment: { ASSOCIATION_LANGUAGE: 'es' } };

function chooseSpanish({ api }: TestUser) {
  return api.call(profileEndpoints.updateProfile, { body: { language: 'es' } });
}

async function readErrorMessage(api: ApiClient, path: string, acceptLanguage: string) {
  const response = await api.fetchPath(path, { headers: { 'Accept-Language': acceptLanguage } });
  return ((await response.json()) as { message: string }).message;
}

async function downloadInSpanish({ admin }: Department, path: string) {
  const response = await admin.api.fetchPath(path, { headers: { 'Accept-Language': 'es' } });
  return Buffer.from(await response.arrayBuffer());
}

describe('an error', () => {
  test("is in the device's language until the user chooses", async ({ department }) => {
    const { api } = await department.createReferee();

    expect(await readErrorMessage(api, '/users', 'ca, es-MX;q=0.9')).toMatch(/no tiene permiso/);
  });

  test("is in the user's chosen language on any device", async ({ department }) => {
    const referee = await department.createReferee();
    await chooseSpanish(referee);

    expect(await readErrorMessage(referee.api, '/users', 'en')).toMatch(/no tiene permiso/);
  });

  test.for([
    ['/users', 'Inicia sesión para continuar'],
    ['/users/%zz', 'Hay datos que corregir'],
  ] as const)(
    "for %s is in the association's language when the device's is not supported",
    async ([path, expected], { startPeerServer }) => {
      const { anonymousApi } = await startPeerServer(SPANISH_ASSOCIATION);

      expect(await readErrorMessage(anonymousApi, path, 'fi')).toBe(expected);
    },
  );
});

describe('mail', () => {
  test("an offer is in the referee's language, not the sender's", async ({
    department,
    server,
  }) => {
    const { referee } = await department.createPendingAssignment({
      kickoffAt: '2030-06-15T14:00:00Z',
    });
    await chooseSpanish(referee);

    const offer = (await deliverMail(server)).find(({ text }) => text.includes('15:00'));

    expect(offer?.text).toContain('Te han designado para este partido');
    expect(offer?.text).toContain('sáb 15 jun 2030, 15:00');
  });

  test("a code is in the association's language, and is the only six-digit number", async ({
    department,
    startPeerServer,
  }) => {
    const { email } = department.admin;
    const server = await startPeerServer(SPANISH_ASSOCIATION);
    await server.anonymousApi.call(authEndpoints.requestCode, { body: { email } });

    const mails = await deliverMail(server, 0);

    const codeMail = mails.find(({ subject }) => subject === 'Tu código de acceso a Centrespot');
    expect(codeMail?.text.match(/\d{6}/g)).toHaveLength(1);
  });
});

test("the calendar feed is in its owner's language", async ({ department, server }) => {
  const { referee } = await department.createAcceptedAssignment();
  await chooseSpanish(referee);
  const { url } = await referee.api.call(calendarFeedEndpoints.createFeed);

  const response = await server.anonymousApi.fetchPath(new URL(url).pathname);

  expect(await response.text()).toMatch(/SUMMARY:.* vs\. .*\(Árbitro principal\)/);
});

describe('a Spanish export', () => {
  test('has Spanish headers and values', async ({ department }) => {
    await department.createAcceptedAssignment();

    const file = await downloadInSpanish(department, '/exports/appointments?format=csv');

    expect(file.toString()).toMatch(/Fecha,Hora,Equipo local,[^]*,Programado,.*,Aceptada,/);
  });

  test.for(['csv', 'xlsx'])(
    'of appointments as %s imports back as unchanged',
    async (format, { department }) => {
      await department.createAcceptedAssignment({ round: '3', fixtureNo: '007' });
      const { id } = await department.createMatch();
      await department.admin.api.call(matchEndpoints.cancelMatch, {
        params: { id },
        body: { reason: 'Campo inundado' },
      });

      const file = await downloadInSpanish(department, `/exports/appointments?format=${format}`);
      const report = await importFile(department, 'fixtures', file, { createMissing: false });

      expect(listOutcomes(report)).toEqual(['unchanged', 'unchanged']);
    },
  );

  test('of referees imports back as unchanged', async ({ department }) => {
    await department.createReferee({ category: 'first', duties: ['referee', 'assistant'] });
    await department.createReferee({ category: 'second', duties: ['assistant'] });

    const file = await downloadInSpanish(department, '/exports/referees');
    const report = await importFile(department, 'referees', file);

    expect(listOutcomes(report)).toEqual(['unchanged', 'unchanged']);
  });
});
