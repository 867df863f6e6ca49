export function registerRecommendationRoutes() {}
