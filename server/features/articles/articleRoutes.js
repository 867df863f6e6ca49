export function registerArticleRoutes() {}
