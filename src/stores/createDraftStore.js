export function createDraftStore() {
  return {};
}
