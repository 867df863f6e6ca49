export function createMemoryLabRepository() {
  return {};
}
