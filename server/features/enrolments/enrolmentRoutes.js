export function registerEnrolmentRoutes() {}
