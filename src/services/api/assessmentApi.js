export function createAssessmentApi() {
  return {};
}
