import { readBundledCatalogue } from './medicationContent.js';
import { readPrescribableConcepts } from './rxnconsoFile.js';

/**
 * Replaces the catalogue with the prescribable names in an RXNCONSO.RRF file, all or nothing, and
 * returns their count. RxNorm has US names only, so each entry keeps its bundled synonyms.
 */
export async function importMedications(repositories, filePath) {
  const concepts = await readPrescribableConcepts(filePath);
  const synonymsByRxcui = new Map(
    readBundledCatalogue().map(({ rxcui, synonyms }) => [rxcui, synonyms]),
  );
  const entries = concepts.map((concept) => ({
    ...concept,
    synonyms: synonymsByRxcui.get(concept.rxcui) ?? [],
  }));
  await repositories.runInTransaction((transaction) =>
    transaction.medications.replaceCatalogue(entries),
  );
  return entries.length;
}
