export function createMemoryActivityRepository() {
  return {};
}
