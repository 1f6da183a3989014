import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { CREW_ROLES, type CrewRole } from '@centrespot/domain/assignments/types';
import { catalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import type {
  CreateCompetitionInput,
  CreateStadiumInput,
  CreateTeamInput,
} from '@centrespot/domain/catalog/schemas';
import { addDuration, DAY_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { CreateMatchInput, UpdateMatchInput } from '@centrespot/domain/matches/schemas';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { CreateUserInput, UpdateUserInput } from '@centrespot/domain/users/schemas';
import type { User } from '@centrespot/domain/users/types';
import { createSession } from '../src/features/auth/sessions';
import { restoreAdmin } from '../src/features/users/restore-admin';
import type { Services } from '../src/services';
import { ApiClient } from './api-client';

/** A user with a signed-in API client. */
export type TestUser = User & { api: ApiClient };

type Backend = Pick<Services, 'store' | 'clock'> & { url: string };
export type Reference = { id: string };

async function signIn({ store, clock, url }: Backend, user: User): Promise<TestUser> {
  const token = await createSession({ store, now: clock.getNow() }, user.id);
  return { ...user, api: new ApiClient(url, token) };
}

/** Builds test data through the API. Only the first admin and sessions are written directly. */
export class Department {
  private recordCount = 0;
  private matchCount = 0;

  private constructor(
    private readonly backend: Backend,
    readonly admin: TestUser,
  ) {}

  static async create(backend: Backend) {
    const admin = await backend.store.runTransaction((store) =>
      restoreAdmin({ store, now: backend.clock.getNow() }, 'admin@example.org', 'Alex Admin'),
    );
    return new Department(backend, await signIn(backend, admin));
  }

  /** Opens another session for `user`, as a second device would. */
  signIn(user: User) {
    return signIn(this.backend, user);
  }

  async createReferee(fields: Partial<CreateUserInput> = {}) {
    const number = String(++this.recordCount).padStart(3, '0');
    const defaults: CreateUserInput = {
      role: 'referee',
      fullName: `Referee ${number}`,
      email: `user${number}@example.org`,
      phone: `+447700900${number.slice(-3)}`,
      licenceNo: `L-${number}`,
      category: 'first',
    };
    const user = await this.admin.api.call(userEndpoints.createUser, {
      body: { ...defaults, ...fields },
    });
    return this.signIn(user);
  }

  createAssigner(fields: Partial<CreateUserInput> = {}) {
    return this.createReferee({
      role: 'assigner',
      fullName: 'Sam Assigner',
      licenceNo: null,
      category: null,
      ...fields,
    });
  }

  updateUser(user: Reference, body: UpdateUserInput) {
    return this.admin.api.call(userEndpoints.updateUser, { params: { id: user.id }, body });
  }

  createStadium(fields: Partial<CreateStadiumInput> = {}) {
    const name = `Stadium ${++this.recordCount}`;
    const body = { name, city: 'Harwick', address: '1 Quay Road', lat: 53.4, lng: -2.9, ...fields };
    return this.admin.api.call(catalogEndpoints.stadiums.create, { body });
  }

  createTeam(fields: Partial<CreateTeamInput> = {}) {
    const name = fields.name ?? `Team ${++this.recordCount}`;
    const body = { name, shortName: name.slice(0, 12), ...fields };
    return this.admin.api.call(catalogEndpoints.teams.create, { body });
  }

  createCompetition(fields: Partial<CreateCompetitionInput> = {}) {
    const body = { name: `League ${++this.recordCount}`, season: 2030, ...fields };
    return this.admin.api.call(catalogEndpoints.competitions.create, { body });
  }

  /** Creates the catalog records that `fields` leaves out. Default kick-offs are a day apart. */
  async createMatch(fields: Partial<CreateMatchInput> = {}) {
    const kickoffAt = addDuration(this.backend.clock.getNow(), (7 + this.matchCount++) * DAY_MS);
    const body = {
      kickoffAt,
      ...fields,
      competitionId: fields.competitionId ?? (await this.createCompetition()).id,
      homeTeamId: fields.homeTeamId ?? (await this.createTeam()).id,
      awayTeamId: fields.awayTeamId ?? (await this.createTeam()).id,
      stadiumId: fields.stadiumId ?? (await this.createStadium()).id,
    };
    return this.admin.api.call(matchEndpoints.createMatch, { body });
  }

  /** Returns the match as staff read it. */
  async getMatch(match: Reference) {
    const detail = await this.admin.api.call(matchEndpoints.getMatch, { params: { id: match.id } });
    return { ...detail, assignments: detail.assignments! };
  }

  updateMatch(match: Reference, body: UpdateMatchInput) {
    return this.admin.api.call(matchEndpoints.updateMatch, { params: { id: match.id }, body });
  }

  cancelMatch(match: Reference, reason = 'Waterlogged pitch') {
    const input = { params: { id: match.id }, body: { reason } };
    return this.admin.api.call(matchEndpoints.cancelMatch, input);
  }

  postponeMatch(match: Reference, reason = 'Frozen pitch') {
    const input = { params: { id: match.id }, body: { reason } };
    return this.admin.api.call(matchEndpoints.postponeMatch, input);
  }

  withdrawAssignment({ id }: Reference) {
    return this.admin.api.call(assignmentEndpoints.withdrawAssignment, { params: { id } });
  }

  async sendOffer(match: Reference, referee: Reference, role: CrewRole = 'main') {
    const { assignments } = await this.admin.api.call(crewEndpoints.sendCrew, {
      params: { id: match.id },
      body: { crew: [{ role, refereeId: referee.id }] },
    });
    return assignments[0]!;
  }

  /** Offers the roles in `CREW_ROLES` order to `referees`. */
  async sendCrew(match: Reference, referees: Reference[]) {
    const crew = referees.map(({ id }, index) => ({ role: CREW_ROLES[index]!, refereeId: id }));
    const result = await this.admin.api.call(crewEndpoints.sendCrew, {
      params: { id: match.id },
      body: { crew },
    });
    return result.assignments;
  }

  /** Sends an offer and accepts it as the referee. */
  async appointReferee(match: Reference, referee: TestUser, role: CrewRole = 'main') {
    const { id } = await this.sendOffer(match, referee, role);
    return referee.api.call(assignmentEndpoints.acceptAssignment, { params: { id }, body: {} });
  }

  /** Creates a referee and a match, with a pending assignment between them. */
  async createPendingAssignment(fields: Partial<CreateMatchInput> = {}) {
    const referee = await this.createReferee();
    const match = await this.createMatch(fields);
    return { referee, match, assignment: await this.sendOffer(match, referee) };
  }

  /** Creates a referee and a match, with an accepted assignment between them. */
  async createAcceptedAssignment(fields: Partial<CreateMatchInput> = {}) {
    const referee = await this.createReferee();
    const match = await this.createMatch(fields);
    return { referee, match, assignment: await this.appointReferee(match, referee) };
  }
}
