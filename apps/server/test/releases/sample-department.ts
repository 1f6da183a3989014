import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { Department, type TestUser } from '../department';
import { deliverMail } from '../mail';
import type { TestServer } from '../test-server';

const body = { reason: 'Snow; roads closed, “Peña” too' };

async function seedAssignments(department: Department, referee: TestUser) {
  const { api } = department.admin;
  const declined = await department.sendOffer(await department.createMatch(), referee);
  await referee.api.call(assignmentEndpoints.declineAssignment, {
    params: { id: declined.id },
    body,
  });

  const movedMatch = await department.createMatch({ round: '12', notes: 'Gate 2\nAsk for Jo' });
  const accepted = await department.appointReferee(movedMatch, referee);
  await referee.api.call(assignmentEndpoints.requestRelease, { params: { id: accepted.id }, body });
  await api.call(matchEndpoints.updateMatch, {
    params: { id: movedMatch.id },
    body: { kickoffAt: addDuration(movedMatch.kickoffAt, HOUR_MS) },
  });

  const cancelled = await department.appointReferee(await department.createMatch(), referee);
  await api.call(matchEndpoints.cancelMatch, { params: { id: cancelled.matchId }, body });
  const postponed = await department.appointReferee(await department.createMatch(), referee);
  await api.call(matchEndpoints.postponeMatch, { params: { id: postponed.matchId }, body });
  await department.sendOffer(await department.createMatch(), referee, 'fourth');
}

async function seedAccount({ admin }: Department, { id, email, api }: TestUser) {
  await api.call(calendarFeedEndpoints.createFeed);
  await api.call(authEndpoints.requestCode, { body: { email } });
  await api.call(availabilityEndpoints.createBlock, {
    params: { id },
    body: {
      startDate: '2030-06-01',
      weekdays: [2],
      startTime: '18:00',
      endTime: '21:00',
      note: 'Class',
    },
  });
  await admin.api.call(userEndpoints.inviteUser, {
    params: { id },
    headers: { 'Idempotency-Key': 'invitation' },
  });
  await admin.api.call(alertEndpoints.sendAlert, {
    body: { title: 'Fitness test', body: 'Bring spikes.' },
  });
}

async function seedPlanning(department: Department, referee: TestUser) {
  const { api } = department.admin;
  const match = await department.createMatch();
  await api.call(boardEndpoints.setDrafts, {
    body: { drafts: [{ matchId: match.id, role: 'main', refereeId: referee.id }] },
  });
}

/** Written directly, because the solver's result is not what a migration can break. */
async function seedProposal(department: Department, { store, clock }: TestServer) {
  const matchId = (await department.createMatch()).id;
  await store.proposals.save({
    id: randomUUID(),
    status: 'done',
    progress: 1,
    failure: null,
    matchIds: [matchId],
    slots: [{ matchId, role: 'main', outcome: 'outdated', refereeId: null }],
    allowSameDay: false,
    leaseExpiresAt: clock.getNow(),
    undoneAt: null,
    createdBy: department.admin.id,
    createdAt: clock.getNow(),
  });
}

async function seedImport(department: Department) {
  const stadium = await department.createStadium();
  await department.admin.api.call(importEndpoints.importEncodedFile, {
    body: {
      kind: 'teams',
      file: Buffer.from('Side,Ground\nAtlético Harwick,The Quay').toString('base64'),
      columns: { name: 'Side', stadium: 'Ground' },
      names: [{ kind: 'stadiums', name: 'The Quay', recordId: stadium.id }],
    },
  });
}

/** Writes rows to every table. */
export async function seedSampleDepartment(server: TestServer) {
  const department = await Department.create(server);
  const referee = await department.createReferee({
    fullName: "Zoë O'Neill",
    homeLat: 53.5,
    homeLng: -2.75,
  });
  const playedMatch = await department.createMatch({
    kickoffAt: addDuration(server.clock.getNow(), DAY_MS),
  });
  await department.appointReferee(playedMatch, referee);
  await department.sendOffer(playedMatch, await department.createReferee(), 'assistant1');
  await deliverMail(server, 2 * DAY_MS);

  await seedAssignments(department, referee);
  await seedPlanning(department, referee);
  await seedProposal(department, server);
  await seedImport(department);
  await seedAccount(department, referee);
  return { admin: department.admin, referee };
}
