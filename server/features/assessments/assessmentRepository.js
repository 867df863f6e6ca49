export function createAssessmentRepository() {
  return {};
}
