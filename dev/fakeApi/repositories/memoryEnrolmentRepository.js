export function createMemoryEnrolmentRepository() {
  return {};
}
