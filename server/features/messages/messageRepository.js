export function createMessageRepository() {
  return {};
}
