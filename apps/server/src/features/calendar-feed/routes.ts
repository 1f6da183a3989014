import { calendarFeedEndpoints } from '@centrespot/domain/calendar-feed/endpoints';
import { buildRequestPath } from '@centrespot/domain/common/endpoint';
import { DomainError } from '@centrespot/domain/common/errors';
import type { Router } from '../../http/router';
import { generateToken, hashSha256 } from '../../secrets';
import type { Services, UseCaseContext } from '../../services';
import { loadFeed, renderFeed } from './render-feed';

const { getFeedStatus, createFeed, deleteFeed, downloadFeed } = calendarFeedEndpoints;

async function saveFeedTokenHash(
  { store, actor }: UseCaseContext,
  calendarFeedTokenHash: string | null,
): Promise<void> {
  const [user] = await store.users.lock([actor.id]);
  if (!user?.active) throw new DomainError('unauthorized');
  await store.users.save([{ ...user, calendarFeedTokenHash }]);
}

export function registerCalendarFeedRoutes(router: Router, services: Services): void {
  router.addQuery(getFeedStatus, ({ actor }) =>
    Promise.resolve({ isEnabled: actor.calendarFeedTokenHash !== null }),
  );
  router.addCommand(createFeed, async (context) => {
    const token = generateToken();
    await saveFeedTokenHash(context, hashSha256(token));
    return { url: services.settings.publicUrl + buildRequestPath(downloadFeed.path, { token }) };
  });
  router.addCommand(deleteFeed, async (context) => {
    await saveFeedTokenHash(context, null);
    return {};
  });
  router.addRoute(downloadFeed, async ({ request, reply }, { params }) => {
    const feed = await loadFeed(services, params.token);
    const entityTag = `"${hashSha256(JSON.stringify(feed))}"`;
    reply.headers({
      'Content-Type': 'text/calendar; charset=utf-8',
      'Cache-Control': 'private, no-cache',
      // Weak, because the same feed is served with and without compression.
      ETag: `W/${entityTag}`,
    });
    const condition = request.headers['if-none-match'] ?? '';
    if (condition !== '*' && !condition.includes(entityTag)) return renderFeed(feed);
    reply.status(304);
    return '';
  });
}
