export function registerFairnessRoutes(): void {}
