import { isOfferValid } from '../../../domain/offers.js';

function compareOffers(first, second) {
  return first.validUntil.localeCompare(second.validUntil) || first.id.localeCompare(second.id);
}

export function createMemoryOfferRepository(database) {
  const offers = database.getTable('offers');

  function listValidRows(localDate) {
    return offers.listRows({ archivedAt: null }).filter((offer) => isOfferValid(offer, localDate));
  }

  return {
    async listValidOffers(localDate) {
      return listValidRows(localDate)
        .sort(compareOffers)
        .map(({ code, archivedAt, sequenceNumber, ...offer }) => offer);
    },

    async findValidOfferCode(id, localDate) {
      return listValidRows(localDate).find((offer) => offer.id === id)?.code ?? null;
    },
  };
}
