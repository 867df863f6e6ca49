export function registerAssessmentRoutes() {}
