export function createMemoryAccountRepository() {
  return {};
}
