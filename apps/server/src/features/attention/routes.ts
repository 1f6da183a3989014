export function registerAttentionRoutes(): void {}
