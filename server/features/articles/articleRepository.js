export function createArticleRepository() {
  return {};
}
