import { declareType, defineEndpoint, type EmptyResponse } from '../common/endpoint';

export const calendarFeedEndpoints = {
  getFeedStatus: defineEndpoint({
    method: 'GET',
    path: '/users/me/calendar-feed',
    access: 'referee',
    summary: 'Tell whether a calendar feed exists; its address cannot be read back',
    response: declareType<{ isEnabled: boolean }>(),
  }),
  createFeed: defineEndpoint({
    method: 'POST',
    path: '/users/me/calendar-feed',
    access: 'referee',
    summary: 'Create a secret calendar feed address, which replaces the previous one',
    response: declareType<{ url: string }>(),
  }),
  deleteFeed: defineEndpoint({
    method: 'DELETE',
    path: '/users/me/calendar-feed',
    access: 'referee',
    summary: 'Turn the calendar feed off',
    response: declareType<EmptyResponse>(),
  }),
  downloadFeed: defineEndpoint({
    method: 'GET',
    path: '/calendar-feeds/:token/matches.ics',
    access: 'public',
    summary: "Download a referee's accepted matches as iCalendar; supports HEAD and If-None-Match",
    response: declareType<string>(),
    responseMediaType: 'text/calendar',
  }),
};
