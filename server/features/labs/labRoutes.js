export function registerLabRoutes() {}
