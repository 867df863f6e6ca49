export function registerSavedReplyRoutes() {}
