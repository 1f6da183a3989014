export function registerBoardRoutes(): void {}
