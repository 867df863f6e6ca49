export function createFoodEntryRepository() {
  return {};
}
