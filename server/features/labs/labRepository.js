export function createLabRepository() {
  return {};
}
