export const FOOD_SCREENS = {};
