export function createDishRepository() {
  return {};
}
