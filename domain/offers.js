/** validUntil is inclusive. */
export function isOfferValid(offer, todayDate) {
  return offer.validUntil >= todayDate;
}
