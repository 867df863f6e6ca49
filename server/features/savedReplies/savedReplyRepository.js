export function createSavedReplyRepository() {
  return {};
}
