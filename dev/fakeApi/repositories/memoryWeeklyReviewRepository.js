export function createMemoryWeeklyReviewRepository() {
  return {};
}
