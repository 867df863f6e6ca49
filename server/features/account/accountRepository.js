export function createAccountRepository() {
  return {};
}
