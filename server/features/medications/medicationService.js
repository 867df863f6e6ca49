import { NotFoundError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

/** Returns the stored medication unchanged when the member already has rxcui. */
export function addMedication(repositories, { member, now }, { id, rxcui }) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const storedMedication = await transaction.medications.findMedicationByRxcui(member.id, rxcui);
    if (storedMedication) {
      return storedMedication;
    }
    const catalogueEntry = await transaction.medications.findCatalogueEntry(rxcui);
    if (!catalogueEntry) {
      throw new NotFoundError(`rxcui ${rxcui} is not in the medication catalogue`);
    }
    return transaction.medications.saveMedication(member.id, {
      id: resolveRecordId(id),
      rxcui,
      name: catalogueEntry.name,
      addedAt: now.toISOString(),
    });
  });
}
