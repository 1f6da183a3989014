export function registerAvailabilityRoutes(): void {}
