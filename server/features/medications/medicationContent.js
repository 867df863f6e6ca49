export async function loadMedicationContent() {}
