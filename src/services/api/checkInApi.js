export function createCheckInApi() {
  return {};
}
