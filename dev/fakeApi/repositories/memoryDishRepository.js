export function createMemoryDishRepository() {
  return {};
}
