export function createMessageApi() {
  return {};
}
