import { buildFeedEvent, type FeedEvent } from '@centrespot/domain/calendar-feed/feed-event';
import { requireFirst } from '@centrespot/domain/common/errors';
import { getRequired } from '@centrespot/domain/common/lookup';
import { getTranslator } from '@centrespot/domain/messages/translator';
import {
  ICalCalendar,
  ICalEventStatus,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import { hashSha256 } from '../../secrets';
import type { Services } from '../../services';

const REFRESH_INTERVAL_SECONDS = 3600;
/** About 10 cm. It replaces a coordinate of zero, for which ical-generator omits GEO. */
const MIN_DEGREES = 0.000001;

function toCalendarEvent(event: FeedEvent): ICalEventData {
  const { coordinates } = event;
  return {
    id: event.uid,
    sequence: event.sequence,
    stamp: event.modifiedAt,
    start: event.startAt,
    end: event.endAt,
    summary: event.summary,
    description: event.description,
    location: {
      title: event.location,
      geo: coordinates
        ? { lat: coordinates.lat || MIN_DEGREES, lon: coordinates.lng || MIN_DEGREES }
        : undefined,
    },
    url: event.url,
    status: ICalEventStatus.CONFIRMED,
  };
}

/** The result depends on stored data only, never on the time, so its hash can serve as an ETag. */
export async function loadFeed(
  { store, settings }: Services,
  token: string,
): Promise<ICalCalendarData> {
  const { association, publicUrl } = settings;
  const user = requireFirst(
    await store.users.list({
      calendarFeedTokenHash: hashSha256(token),
      roles: ['referee'],
      active: true,
    }),
  );
  const assignments = await store.assignments.list({
    refereeIds: [user.id],
    statuses: ['accepted'],
  });
  const assignmentByMatchId = new Map(assignments.map((record) => [record.matchId, record]));
  const matches = await store.matches.listViews({ ids: [...assignmentByMatchId.keys()] });

  const t = getTranslator(user.language ?? association.language);
  const events = matches.map((match) =>
    buildFeedEvent(getRequired(assignmentByMatchId, match.id), match, publicUrl, t),
  );
  return {
    prodId: { company: 'Centrespot', product: 'Appointments' },
    // ical-generator does not escape the name, so it holds no configured text.
    name: t('feed.calendarName'),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map(toCalendarEvent),
  };
}

/** Takes several times as long as `loadFeed`: ical-generator encodes each character to fold lines. */
export function renderFeed(feed: ICalCalendarData): string {
  return `${new ICalCalendar(feed).toString()}\r\n`;
}
