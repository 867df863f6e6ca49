export function registerExportRoutes() {}
