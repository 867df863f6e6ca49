export function createMemoryMessageRepository() {
  return {};
}
