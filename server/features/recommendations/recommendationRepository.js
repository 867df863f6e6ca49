export function createRecommendationRepository() {
  return {};
}
