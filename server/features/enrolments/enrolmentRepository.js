export function createEnrolmentRepository() {
  return {};
}
