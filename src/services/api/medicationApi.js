export function createMedicationApi() {
  return {};
}
