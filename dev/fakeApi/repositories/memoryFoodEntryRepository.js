export function createMemoryFoodEntryRepository() {
  return {};
}
