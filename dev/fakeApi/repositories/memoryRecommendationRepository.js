export function createMemoryRecommendationRepository() {
  return {};
}
