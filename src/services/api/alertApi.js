export function createAlertApi() {
  return {};
}
