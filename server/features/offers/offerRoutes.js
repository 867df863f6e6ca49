export function registerOfferRoutes() {}
