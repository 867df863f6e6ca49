export function createMemorySavedReplyRepository() {
  return {};
}
