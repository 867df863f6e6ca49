export function registerCheckInRoutes() {}
