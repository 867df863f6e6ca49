export function createSavedReplyApi() {
  return {};
}
