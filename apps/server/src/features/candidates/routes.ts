export function registerCandidateRoutes(): void {}
