export function createMemoryAssessmentRepository() {
  return {};
}
