export function registerMedicationRoutes() {}
