export function createAccountApi() {
  return {};
}
