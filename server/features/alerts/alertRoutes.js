export function registerAlertRoutes() {}
