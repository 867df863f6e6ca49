export function registerFoodEntryRoutes() {}
