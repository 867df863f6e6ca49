export function createFoodEntryApi() {
  return {};
}
