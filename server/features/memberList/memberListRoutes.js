export function registerMemberListRoutes() {}
