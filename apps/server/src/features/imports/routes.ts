export function registerImportRoutes(): void {}
