import { chunk, forEachAsync, groupBy, uniqBy } from 'es-toolkit/array';
import { observeDeliveryLag, openStreamGauge } from '../../metrics/instruments';
import type { Services } from '../../services';
import type { NotificationCursor } from '../../store/notifications';
import type { StoreEvent } from '../../store/store';
import type { EventStream } from './event-stream';
import { toPushMessages } from './push-messages';
import { resolveNotifications } from './resolve-notifications';

const MAX_STREAMS_PER_USER = 20;
/** In a broadcast, clients receive one batch while the next is being read. */
const DELIVERY_BATCH_SIZE = 500;
const DELIVERY_CONCURRENCY = 4;

/**
 * Holds the event streams of this process and feeds them from the store. Whenever it may have
 * missed an event it closes the streams concerned, and their clients reconnect and catch up.
 */
export class EventHub {
  private readonly streamsByUserId = new Map<string, Set<EventStream>>();
  private readonly staffStreams = new Set<EventStream>();
  private readonly pendingStreams = new Set<EventStream>();
  private isDelivering = false;
  private isShutDown = false;

  constructor(private readonly services: Services) {
    services.store.subscribe((event) => this.handleEvent(event));
  }

  addStream(stream: EventStream): void {
    const userStreams = this.streamsByUserId.get(stream.userId) ?? new Set();
    this.streamsByUserId.set(stream.userId, userStreams.add(stream));
    if (stream.isStaff) this.staffStreams.add(stream);
    openStreamGauge.inc();
    stream.onClose(() => {
      openStreamGauge.dec();
      this.staffStreams.delete(stream);
      userStreams.delete(stream);
      if (userStreams.size === 0) this.streamsByUserId.delete(stream.userId);
    });

    const [oldestStream] = userStreams;
    if (userStreams.size > MAX_STREAMS_PER_USER) oldestStream?.close();
    stream.sendEvent({ type: 'ready' });
    if (this.isShutDown) stream.close();
    else this.scheduleDelivery([stream]);
  }

  listStreams(userIds: Iterable<string> = this.streamsByUserId.keys()): EventStream[] {
    return [...userIds].flatMap((userId) => [...(this.streamsByUserId.get(userId) ?? [])]);
  }

  /** Closes every stream, and any that is still opening: one would keep the server from closing. */
  shutDown(): void {
    this.isShutDown = true;
    this.closeStreams();
  }

  private closeStreams(streams: EventStream[] = this.listStreams()): void {
    for (const stream of streams) stream.close();
  }

  private handleEvent(event: StoreEvent): void {
    switch (event.type) {
      case 'sync_advanced': {
        const streams = this.listStreams(event.ids);
        for (const stream of streams) stream.sendEvent({ type: 'sync' });
        this.scheduleDelivery(streams);
        break;
      }
      case 'alert_sent':
        this.scheduleDelivery(this.listStreams());
        break;
      case 'staff_data_changed':
        for (const stream of this.staffStreams) {
          stream.sendEvent({ type: 'invalidate', topic: event.topic });
        }
        break;
      case 'sessions_revoked':
        this.closeStreams(
          this.listStreams().filter(({ sessionId }) => event.ids.includes(sessionId)),
        );
        break;
      case 'role_changed':
        this.closeStreams(this.listStreams(event.ids));
        break;
      case 'subscription_restored':
        this.closeStreams();
        break;
      case 'code_requested':
        break;
    }
  }

  private scheduleDelivery(streams: EventStream[]): void {
    for (const stream of streams) this.pendingStreams.add(stream);
    if (!this.isDelivering) void this.drainPendingStreams();
  }

  /** Runs one round at a time, which keeps each stream in order and bounds the database load. */
  private async drainPendingStreams(): Promise<void> {
    this.isDelivering = true;
    while (this.pendingStreams.size > 0) {
      const batches = chunk([...this.pendingStreams], DELIVERY_BATCH_SIZE);
      this.pendingStreams.clear();
      await forEachAsync(batches, (streams) => this.deliverBatch(streams), {
        concurrency: DELIVERY_CONCURRENCY,
      });
    }
    this.isDelivering = false;
  }

  private async deliverBatch(streams: EventStream[]): Promise<void> {
    try {
      await deliverNotifications(this.services, streams);
    } catch (error) {
      this.services.logger.error({ err: error }, 'notification delivery failed');
      this.closeStreams(streams);
    }
  }
}

/** One cursor per user, at the lowest `sequence` among their streams. */
function listCursors(streams: readonly EventStream[]): NotificationCursor[] {
  const sequenceByUserId = new Map<string, number>();
  for (const { userId, sequence } of streams) {
    sequenceByUserId.set(userId, Math.min(sequence, sequenceByUserId.get(userId) ?? sequence));
  }
  return [...sequenceByUserId].map(([userId, sequence]) => ({ userId, sequence }));
}

/** Sends each stream the notifications after its `sequence`, as one event. */
async function deliverNotifications(
  { store, clock }: Services,
  streams: EventStream[],
): Promise<void> {
  const records = await store.notifications.listAfter(listCursors(streams));
  const notifications = await resolveNotifications({ store, now: clock.getNow() }, records);
  const notificationsByUserId = groupBy(notifications, ({ record }) => record.userId);
  const lastSequenceByUserId = new Map(records.map(({ userId, sequence }) => [userId, sequence]));

  for (const stream of streams) {
    const userNotifications = notificationsByUserId[stream.userId] ?? [];
    const messages = toPushMessages(
      userNotifications.filter(({ record }) => record.sequence > stream.sequence),
    );
    stream.sequence = Math.max(stream.sequence, lastSequenceByUserId.get(stream.userId) ?? 0);
    if (messages.length > 0) stream.sendEvent({ type: 'notification', messages });
  }
  // One sample per transaction keeps the measurement out of the cost of a broadcast.
  observeDeliveryLag(
    'stream',
    uniqBy(records, ({ createdAt }) => createdAt),
    clock.getNow(),
  );
}
