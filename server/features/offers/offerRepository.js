export function createOfferRepository() {
  return {};
}
