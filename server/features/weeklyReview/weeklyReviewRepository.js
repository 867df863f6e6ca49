export function createWeeklyReviewRepository() {
  return {};
}
