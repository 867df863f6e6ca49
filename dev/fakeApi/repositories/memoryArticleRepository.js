export function createMemoryArticleRepository() {
  return {};
}
