export function createDishApi() {
  return {};
}
