export function createActivityRepository() {
  return {};
}
