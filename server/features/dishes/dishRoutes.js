export function registerDishRoutes() {}
