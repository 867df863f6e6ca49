export function createMemoryAuthRepository() {
  return {};
}
