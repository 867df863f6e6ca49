export function registerWeeklyReviewRoutes() {}
