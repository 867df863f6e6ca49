export function createWeeklyReviewApi() {
  return {};
}
