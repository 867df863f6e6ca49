export function registerAccessLogRoutes() {}
