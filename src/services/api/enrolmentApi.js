export function createEnrolmentApi() {
  return {};
}
