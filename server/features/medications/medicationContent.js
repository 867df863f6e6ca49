import { readContentJson } from '../../content/contentFiles.js';

export function readBundledCatalogue() {
  return readContentJson('medications.json');
}

/** Fills only a catalogue that was never written, so it undoes no import and no deletion. */
export async function loadMedicationContent(transaction) {
  if ((await transaction.medications.getCatalogueVersion()) === 0) {
    await transaction.medications.replaceCatalogue(readBundledCatalogue());
  }
}
