export function registerCalendarFeedRoutes(): void {}
