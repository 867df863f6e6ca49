export function createMemoryOfferRepository() {
  return {};
}
