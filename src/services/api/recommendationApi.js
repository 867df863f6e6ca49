export function createRecommendationApi() {
  return {};
}
