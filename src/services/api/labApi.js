export function createLabApi() {
  return {};
}
