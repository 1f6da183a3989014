import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { importFile, listOutcomes, readSample } from '../../../test/import-files';
import type { TestServer } from '../../../test/test-server';

const HEADER = 'Name,E-mail,Phone,Licence,Category';
const ROW = 'Ana Ruiz,ana@example.org,07700 900101,R-1,First';

async function getReferee(server: TestServer) {
  return (await server.store.users.list({ roles: ['referee'] }))[0]!;
}

describe('reading', () => {
  test('a referee is saved with a normalised address and phone number', async ({
    department,
    server,
  }) => {
    await importFile(department, 'referees', [
      `${HEADER},Role`,
      'Ana Ruiz,Ana@Example.org,7700900101,R-1,1st,Assistant referee',
    ]);

    expect(await getReferee(server)).toMatchObject({
      fullName: 'Ana Ruiz',
      email: 'ana@example.org',
      phone: '+447700900101',
      licenceNo: 'R-1',
      category: 'first',
      duties: ['assistant'],
    });
  });

  test.for([
    ['Surname,First name', 'Ruiz,Ana'],
    ['Name,Vorname', 'Ruiz,Ana'],
    ['Nombre,Apellidos', 'Ana,Ruiz'],
    ['Name,Surname', 'Ana Ruiz,Ruiz'],
    ['First name,Last name,Club name', 'Ana,Ruiz,Harwick'],
    ['Name,First aid,Last match', 'Ana Ruiz,Yes,Harwick'],
  ])('the columns "%s" give one full name', async ([headers, cells], { department }) => {
    const { rows } = await importFile(department, 'referees', [
      `${headers},E-mail`,
      `${cells},ana@example.org`,
    ]);

    expect(rows[0]?.values.fullName).toBe('Ana Ruiz');
  });

  test.for([
    ['Achternaam,Tussenvoegsel,Roepnaam', 'Berg,van den,Jan', 'Jan van den Berg'],
    ['Nombre,Primer apellido,Segundo apellido', 'Ana,Ruiz,Gil', 'Ana Ruiz Gil'],
    ['First name,Middle name,Last name', 'Ana,May,Ruiz', 'Ana May Ruiz'],
  ])('the three columns "%s" are joined', async ([headers, cells, expected], { department }) => {
    const { rows } = await importFile(department, 'referees', [
      `${headers},E-mail`,
      `${cells},ana@example.org`,
    ]);

    expect(rows[0]?.values.fullName).toBe(expected);
  });

  test.for([
    ['Lizenz gültig bis', '30.06.2031'],
    ['Licence status', 'Active'],
  ])('the column "%s" is not the licence number', async ([header, cell], { department }) => {
    const { layout } = await importFile(department, 'referees', [
      `Name,E-mail,${header}`,
      `Ana Ruiz,ana@example.org,${cell}`,
    ]);

    expect(layout.columns).toEqual({ fullName: 'Name', email: 'E-mail' });
  });

  test.for([
    ['Bo Lind,bo@,07700 900102,R-2,First', 'E-mail “bo@” cannot be used'],
    ['Bo Lind,bo@example.org,123,R-2,First', 'Phone “123” cannot be used'],
    ['Bo Lind,bo@example.org,4.47701E+11,R-2,First', 'A spreadsheet has cut'],
    ['Bo Lind,bo@example.org,,R-2,First', '“Phone” is empty'],
    ['Bo Lind,bo@example.org,07700 900102,r-1,First', 'Line 2 lists this too'],
    ['Bo Lind,ana@example.org,07700 900102,R-2,First', 'Line 2 lists this too'],
    ['Bo Lind,admin@example.org,07700 900102,R-2,First', 'staff account'],
    ['Bo Lind,bo@example.org,07700 900102,R-2,Level 7', 'no category called “Level 7”'],
  ] as const)('the row "%s" is an error', async ([row, problem], { department }) => {
    const { rows } = await importFile(department, 'referees', [HEADER, ROW, row]);

    expect(rows[1]).toMatchObject({ outcome: 'error', problem: expect.stringContaining(problem) });
  });

  test('staff can map a category of their own', async ({ department, server }) => {
    await importFile(department, 'referees', [HEADER, ROW.replace('First', 'Level 7')], {
      names: [{ kind: 'categories', name: 'Level 7', recordId: 'regional' }],
    });

    expect((await getReferee(server)).category).toBe('regional');
  });
});

describe('importing again', () => {
  test('the licence number finds a referee, and blank cells erase nothing', async ({
    department,
    server,
  }) => {
    await importFile(department, 'referees', [HEADER, ROW]);

    await importFile(department, 'referees', [HEADER, ',ruiz@example.org,, r-1 ,']);

    expect(await server.store.users.list({ roles: ['referee'] })).toMatchObject([
      { fullName: 'Ana Ruiz', email: 'ruiz@example.org', licenceNo: 'R-1', category: 'first' },
    ]);
  });

  test.for([
    ['First name,Last name,Licence', ',Ruiz,R-1'],
    ['Vorname,Name,Licence', ',Ruiz,R-1'],
    ['Surname,Licence', 'Ruiz,R-1'],
  ])('a last name alone under "%s" keeps the full name', async (file, { department, server }) => {
    await importFile(department, 'referees', [HEADER, ROW]);

    const report = await importFile(department, 'referees', file);

    expect(listOutcomes(report)).toEqual(['unchanged']);
    expect((await getReferee(server)).fullName).toBe('Ana Ruiz');
  });

  test('the address of a referee with another licence is refused', async ({ department }) => {
    await importFile(department, 'referees', [HEADER, ROW]);

    const { rows } = await importFile(department, 'referees', [HEADER, ROW.replace('R-1', 'R-2')]);

    expect(rows[0]?.problem).toBe('This e-mail address belongs to Ana Ruiz');
  });

  test('a phone number that the referee has changed is kept', async ({ department, server }) => {
    await importFile(department, 'referees', [HEADER, ROW]);
    const { api } = await department.signIn(await getReferee(server));
    await api.call(profileEndpoints.updateProfile, { body: { phone: '+447700900999' } });

    const report = await importFile(department, 'referees', [HEADER, ROW]);

    expect(listOutcomes(report)).toEqual(['skip']);
    expect((await getReferee(server)).phone).toBe('+447700900999');
  });
});

describe('invitations', () => {
  test('nobody is invited unless staff ask', async ({ department }) => {
    await importFile(department, 'referees', readSample('referees'));

    expect(await department.admin.api.call(importEndpoints.countUninvitedReferees)).toEqual({
      uninvitedCount: 5,
    });
  });

  test('staff can invite with the import', async ({ department, server }) => {
    await importFile(department, 'referees', [HEADER, ROW], { invite: true });

    expect((await getReferee(server)).invitedAt).toBe(server.clock.getNow());
  });

  test('a later bulk invitation reaches each referee once', async ({ department }) => {
    await department.createReferee();
    await importFile(department, 'referees', readSample('referees'));

    const results = await Promise.all(
      [1, 2].map(() => department.admin.api.call(importEndpoints.inviteReferees)),
    );

    expect(results.map(({ invitedCount }) => invitedCount).sort()).toEqual([0, 5]);
  });
});
