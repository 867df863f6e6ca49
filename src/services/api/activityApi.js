export function createActivityApi() {
  return {};
}
