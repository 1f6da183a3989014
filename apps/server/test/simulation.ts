import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { ACTIVE_STATUSES, CREW_ROLES } from '@centrespot/domain/assignments/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { addDuration, HOUR_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { Match } from '@centrespot/domain/matches/types';
import { applySyncResponse } from '@centrespot/domain/sync/merge';
import type { SyncState } from '@centrespot/domain/sync/types';
import fc from 'fast-check';
import type { Department, TestUser } from './department';
import type { TestServer } from './test-server';
import { getSync, updateProfile } from './user-actions';

const REFEREE_COUNT = 3;
const MATCH_COUNT = 2;

const WEIGHT_BY_ACTION = {
  sendOffer: 14,
  acceptAssignment: 12,
  declineAssignment: 2,
  markAssignmentSeen: 1,
  requestRelease: 2,
  withdrawAssignment: 1,
  correctCrew: 3,
  moveKickoff: 4,
  cancelMatch: 1,
  postponeMatch: 1,
  createMatch: 2,
  renameStadium: 1,
  renameReferee: 1,
  updateProfile: 2,
  suspendReferee: 1,
  sendAlert: 1,
  advanceClock: 4,
  runJobs: 2,
  syncDevice: 4,
};
export const ACTION_NAMES = Object.keys(WEIGHT_BY_ACTION) as (keyof typeof WEIGHT_BY_ACTION)[];

export const anyStep = fc.record({
  action: fc.oneof(
    ...ACTION_NAMES.map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHT_BY_ACTION[name],
    })),
  ),
  refereeIndex: fc.nat(REFEREE_COUNT - 1),
  matchIndex: fc.nat(MATCH_COUNT - 1),
  role: fc.constantFrom(...CREW_ROLES),
  hours: fc.constantFrom(1, 2, 4, 7, 9),
  /** Selects the action's variant, such as an override or a shared phone number. */
  isOptionSet: fc.boolean(),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

export interface Simulation {
  server: TestServer;
  department: Department;
  referees: TestUser[];
  matches: Match[];
  /** What each referee's device holds after applying its deltas in order. */
  cacheByRefereeId: Map<string, SyncState>;
}

export async function createSimulation(
  server: TestServer,
  department: Department,
): Promise<Simulation> {
  const referees = [];
  const matches = [];
  for (let index = 0; index < REFEREE_COUNT; index++)
    referees.push(await department.createReferee());
  for (let index = 0; index < MATCH_COUNT; index++) {
    const kickoffAt = addDuration(server.clock.getNow(), (8 + 5 * index) * HOUR_MS);
    matches.push(await department.createMatch({ kickoffAt }));
  }
  return { server, department, referees, matches, cacheByRefereeId: new Map() };
}

export async function syncDevice({ cacheByRefereeId }: Simulation, referee: TestUser) {
  const cache = cacheByRefereeId.get(referee.id);
  const updatedCache = applySyncResponse(cache, await getSync(referee, cache?.cursor));
  cacheByRefereeId.set(referee.id, updatedCache);
  return updatedCache;
}

/** Performs `step`, and returns the HTTP status of an action that the server may refuse. */
export async function performStep(simulation: Simulation, step: Step): Promise<number> {
  const { server, department, referees, matches } = simulation;
  const { action, role, hours, isOptionSet } = step;
  const { api } = department.admin;
  const referee = referees[step.refereeIndex]!;
  const match = matches[step.matchIndex]!;
  const assignments = await server.store.assignments.list({ matchIds: [match.id] });
  const holder = assignments.find(
    (row) => row.role === role && ACTIVE_STATUSES.includes(row.status),
  );
  const kickoffAt = addDuration(server.clock.getNow(), hours * HOUR_MS);
  const overrideRefereeIds = isOptionSet ? [referee.id] : [];
  const crew = [{ role, refereeId: referee.id, replaces: isOptionSet ? holder?.id : undefined }];
  const params = { id: match.id };
  const reasonBody = { reason: 'Generated reason' };

  switch (action) {
    case 'sendOffer':
      return (
        await api.request(crewEndpoints.sendCrew, { params, body: { crew, overrideRefereeIds } })
      ).status;
    case 'correctCrew':
      return (await api.request(crewEndpoints.correctCrew, { params, body: { crew } })).status;
    case 'moveKickoff':
      return (
        await api.request(matchEndpoints.updateMatch, {
          params,
          body: { kickoffAt, overrideRefereeIds },
        })
      ).status;
    case 'cancelMatch':
    case 'postponeMatch':
      return (await api.request(matchEndpoints[action], { params, body: reasonBody })).status;
    case 'acceptAssignment':
    case 'declineAssignment':
    case 'markAssignmentSeen':
    case 'requestRelease':
    case 'withdrawAssignment': {
      const assignment = holder ?? assignments.at(-1);
      if (!assignment) return 404;
      const owner = referees.find(({ id }) => id === assignment.refereeId)!;
      const actorApi = action === 'withdrawAssignment' ? api : owner.api;
      const input = { params: { id: assignment.id }, body: reasonBody };
      return (await actorApi.request(assignmentEndpoints[action], input)).status;
    }
    case 'createMatch':
      matches[step.matchIndex] = await department.createMatch({ ...match, kickoffAt });
      break;
    case 'renameStadium':
      await api.call(catalogEndpoints.stadiums.update, {
        params: { id: match.stadiumId },
        body: { name: `Ground ${hours}` },
      });
      break;
    case 'renameReferee':
      await department.updateUser(referee, { fullName: `Official ${hours}` });
      break;
    case 'updateProfile':
      await updateProfile(referee, {
        sharesPhone: isOptionSet,
        reminderLeadHours: hours > 4 ? [24] : [2],
      });
      break;
    case 'suspendReferee':
      await department.updateUser(referee, { active: false, withdrawAccepted: isOptionSet });
      await department.updateUser(referee, { active: true });
      referees[step.refereeIndex] = await department.signIn(referee);
      break;
    case 'sendAlert':
      await api.call(alertEndpoints.sendAlert, { body: { title: 'Notice', body: 'Generated' } });
      break;
    case 'advanceClock':
      server.clock.advanceBy(hours * HOUR_MS);
      break;
    case 'runJobs':
      // No sequence lasts as long as a history cache's lifetime.
      await server.store.historyCaches.deleteCreatedBefore(server.clock.getNow());
      await server.runDueJobs();
      break;
    case 'syncDevice':
      await syncDevice(simulation, referee);
      break;
  }
  return 200;
}
