export function createMedicationRepository() {
  return {};
}
