export function createAuthRepository() {
  return {};
}
