import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import type { Assignment, CrewRole } from '@centrespot/domain/assignments/types';
import { MINUTE_MS, type Timestamp } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { Match } from '@centrespot/domain/matches/types';
import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { getCyclicItem } from '@centrespot/domain/test/cyclic-item';
import { CATEGORIES, type User } from '@centrespot/domain/users/types';
import type { DemoCatalog } from './catalog';
import type { DemoApi } from './demo-api';
import type { DemoPeople } from './people';
import type { Fixture } from './schedule';

/** The referees of some roles. The other roles are filled in rotation. */
type NamedCrew = Partial<Record<CrewRole, User>>;

export function getOffer(offers: readonly Assignment[], role: CrewRole): Assignment {
  const offer = offers.find((candidate) => candidate.role === role);
  if (!offer) throw new Error(`offers has no assignment with role ${role}`);
  return offer;
}

/** The actions of the demo's assigner and referees. */
export class DemoDepartment {
  /** Ordered from the least to the most recently appointed. */
  private rotation: User[];

  constructor(
    readonly api: DemoApi,
    readonly people: DemoPeople,
    readonly catalog: DemoCatalog,
  ) {
    this.rotation = people.otherReferees;
  }

  createMatch({ competition, ...fields }: Fixture): Promise<Match> {
    return this.api.callAs(this.people.assigner, matchEndpoints.createMatch, {
      body: { ...fields, competitionId: competition.id },
    });
  }

  /** Creates the match and offers each of its roles. */
  async offerMatch(
    fixture: Fixture,
    namedCrew: NamedCrew = {},
    respondBy?: Timestamp,
  ): Promise<Assignment[]> {
    const { id } = await this.createMatch(fixture);
    const crew = fixture.competition.roles.map((role) => ({
      role,
      refereeId: (namedCrew[role] ?? this.takeNextReferee(fixture, role)).id,
    }));
    const { assignments } = await this.api.callAs(this.people.assigner, crewEndpoints.sendCrew, {
      params: { id },
      body: { crew, respondBy, overrideRefereeIds: crew.map(({ refereeId }) => refereeId) },
    });
    // Sends the offer mails before any answer makes them obsolete.
    await this.api.runJobsAt(this.api.advanceClock(MINUTE_MS));
    return assignments;
  }

  /** Creates the match with a crew that has accepted. */
  async appointMatch(fixture: Fixture, namedCrew?: NamedCrew): Promise<Assignment[]> {
    const offers = await this.offerMatch(fixture, namedCrew);
    await this.acceptOffers(offers);
    return offers;
  }

  async acceptOffers(
    offers: readonly Assignment[],
    exceptRoles: readonly CrewRole[] = [],
  ): Promise<void> {
    for (const offer of offers.filter(({ role }) => !exceptRoles.includes(role))) {
      await this.openOffer(offer);
      await this.api.callAs({ id: offer.refereeId }, assignmentEndpoints.acceptAssignment, {
        params: { id: offer.id },
        body: {},
      });
    }
  }

  async declineOffer(offer: Assignment, reason: string): Promise<void> {
    await this.openOffer(offer);
    await this.api.callAs({ id: offer.refereeId }, assignmentEndpoints.declineAssignment, {
      params: { id: offer.id },
      body: { reason },
    });
  }

  /** Fills the slot of an ended assignment with a referee who accepts. */
  async reassignSlot(fixture: Fixture, { matchId, role }: Assignment): Promise<void> {
    const refereeId = this.takeNextReferee(fixture, role).id;
    const { assignments } = await this.api.callAs(this.people.assigner, crewEndpoints.sendCrew, {
      params: { id: matchId },
      body: { crew: [{ role, refereeId }], overrideRefereeIds: [refereeId] },
    });
    await this.acceptOffers(assignments);
  }

  /** Acknowledges the referee's notifications and opens the assignment, as their app would. */
  async openOffer({ id, refereeId }: Assignment): Promise<void> {
    const { api } = this;
    const referee = { id: refereeId };
    const { cursor } = await api.callAs(referee, notificationEndpoints.listUndeliveredMessages, {});
    await api.callAs(referee, notificationEndpoints.acknowledgeMessages, { body: { cursor } });
    api.advanceClock(3 * MINUTE_MS);
    await api.callAs(referee, assignmentEndpoints.markAssignmentSeen, { params: { id }, body: {} });
  }

  private takeNextReferee({ competition }: Fixture, role: CrewRole): User {
    const duty = role === 'main' || role === 'fourth' ? 'referee' : 'assistant';
    const lowestRank = CATEGORIES.indexOf(competition.minimumCategories[role] ?? 'regional');
    const qualifiedReferees = this.rotation.filter(
      ({ duties, category }) =>
        duties.includes(duty) && CATEGORIES.indexOf(category ?? 'regional') <= lowestRank,
    );
    const referee = getCyclicItem(qualifiedReferees, 0);
    this.rotation = [...this.rotation.filter((other) => other !== referee), referee];
    return referee;
  }
}
