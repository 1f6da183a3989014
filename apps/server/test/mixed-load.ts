import { setTimeout as delay } from 'node:timers/promises';
import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { CREW_ROLES } from '@centrespot/domain/assignments/types';
import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import { addDuration, DAY_MS, HOUR_MS } from '@centrespot/domain/common/time';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { Match } from '@centrespot/domain/matches/types';
import { notificationEndpoints } from '@centrespot/domain/notifications/endpoints';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { getCyclicItem } from '@centrespot/domain/test/cyclic-item';
import { range } from 'es-toolkit/math';
import { systemClock } from '../src/services';
import type { Store } from '../src/store/store';
import { ApiClient } from './api-client';
import type { Department, TestUser } from './department';

const WORKER_COUNT = 8;
/** Few matches, 3 h apart, so that workers compete for slots and run into clashes. */
const MATCH_COUNT = 5;
const { acceptAssignment, declineAssignment, withdrawAssignment } = assignmentEndpoints;

type Write = { assignmentId: string; kind: 'offer' | 'accepted' | 'declined' | 'withdrawn' };

/** Offers, answers, reschedules and withdraws concurrently, spread over `serverUrls`. */
export class MixedLoad {
  readonly acknowledgedWrites: Write[] = [];
  readonly statuses = new Set<number>();
  private matches: Match[] = [];
  private workers: Promise<void>[] = [];
  private isRunning = true;
  private cycleCount = 0;
  private requestCount = 0;

  constructor(
    private readonly department: Department,
    private readonly referees: TestUser[],
    private readonly serverUrls: string[],
  ) {}

  async start() {
    const firstKickoff = addDuration(systemClock.getNow(), 7 * DAY_MS);
    this.matches = await Promise.all(
      range(MATCH_COUNT).map((index) =>
        this.department.createMatch({ kickoffAt: addDuration(firstKickoff, index * 3 * HOUR_MS) }),
      ),
    );
    this.workers = range(WORKER_COUNT).map(() => this.runWorker());
  }

  async waitForWrites(count: number) {
    const targetCount = this.acknowledgedWrites.length + count;
    while (this.isRunning && this.acknowledgedWrites.length < targetCount) await delay(10);
  }

  async stop() {
    this.isRunning = false;
    await Promise.all(this.workers);
  }

  /** Lists the acknowledged writes that lack their effect or their notification in `store`. */
  async listLostWrites(store: Store) {
    const assignments = await store.assignments.list({});
    const notifications = await store.notifications.list({});
    return this.acknowledgedWrites.filter(({ assignmentId, kind }) => {
      const assignment = assignments.find(({ id }) => id === assignmentId);
      if (!assignment) return true;
      if (kind === 'accepted') return assignment.respondedAt === null;
      if (kind !== 'offer' && assignment.status !== kind) return true;
      return !notifications.some(
        (record) => record.assignmentId === assignmentId && record.kind === kind,
      );
    });
  }

  private async runWorker() {
    while (this.isRunning) {
      try {
        await this.runCycle(this.cycleCount++);
      } catch (error) {
        // `fetch` reports a refused or reset connection through `cause`.
        if (!(error instanceof TypeError && error.cause)) throw error;
        await delay(50);
      }
    }
  }

  /** Returns the response body, or undefined unless the status is 200. */
  private async send<Body>(
    user: TestUser,
    sendRequest: (api: ApiClient) => Promise<{ status: number; body: Body }>,
  ) {
    const serverUrl = getCyclicItem(this.serverUrls, this.requestCount++);
    const { status, body } = await sendRequest(new ApiClient(serverUrl, user.api.token));
    this.statuses.add(status);
    return status === 200 ? body : undefined;
  }

  private recordWrite(kind: Write['kind'], assignment: { id: string } | undefined) {
    if (assignment) this.acknowledgedWrites.push({ kind, assignmentId: assignment.id });
  }

  private async runCycle(index: number) {
    const { admin } = this.department;
    // Consecutive cycles, which run at the same time, ask for the same slot.
    const slotIndex = Math.floor(index / 2);
    const match = getCyclicItem(this.matches, slotIndex);
    const role = getCyclicItem(CREW_ROLES, slotIndex);
    const referee = getCyclicItem(this.referees, index);
    const params = { id: match.id };

    const detail = await this.send(admin, (api) =>
      api.request(matchEndpoints.getMatch, { params }),
    );
    const holder = detail?.assignments?.findLast((assignment) => assignment.role === role);
    if (holder) {
      this.recordWrite(
        'withdrawn',
        await this.send(admin, (api) =>
          api.request(withdrawAssignment, { params: { id: holder.id } }),
        ),
      );
    }
    const crew = [{ role, refereeId: referee.id }];
    const sent = await this.send(admin, (api) =>
      api.request(crewEndpoints.sendCrew, { params, body: { crew } }),
    );
    const offer = sent?.assignments[0];
    this.recordWrite('offer', offer);
    if (offer) await this.answerOffer(referee, offer.id, index % 3 !== 0);

    if (index % 7 === 0) {
      const body = { kickoffAt: addDuration(match.kickoffAt, (index % 3) * HOUR_MS) };
      await this.send(admin, (api) => api.request(matchEndpoints.updateMatch, { params, body }));
      await this.send(admin, (api) => api.request(attentionEndpoints.getAttention));
    }
  }

  private async answerOffer(referee: TestUser, id: string, isAccepted: boolean) {
    const params = { id };
    const answer = await this.send(referee, (api) =>
      isAccepted
        ? api.request(acceptAssignment, { params, body: {} })
        : api.request(declineAssignment, { params, body: { reason: 'Away that weekend' } }),
    );
    this.recordWrite(isAccepted ? 'accepted' : 'declined', answer);
    const sync = await this.send(referee, (api) => api.request(syncEndpoints.getSync));
    if (!sync) return;
    await this.send(referee, (api) =>
      api.request(notificationEndpoints.acknowledgeMessages, { body: { cursor: sync.cursor } }),
    );
  }
}
