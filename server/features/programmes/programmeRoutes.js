export function registerProgrammeRoutes() {}
