export function createCheckInRepository() {
  return {};
}
