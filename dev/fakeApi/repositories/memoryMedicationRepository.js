export function createMemoryMedicationRepository() {
  return {};
}
