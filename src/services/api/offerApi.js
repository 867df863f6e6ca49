export function createOfferApi() {
  return {};
}
