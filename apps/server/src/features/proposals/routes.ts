export function registerProposalRoutes(): void {}
