export function createArticleApi() {
  return {};
}
