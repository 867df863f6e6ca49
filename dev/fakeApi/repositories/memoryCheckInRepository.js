export function createMemoryCheckInRepository() {
  return {};
}
