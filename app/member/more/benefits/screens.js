export const BENEFIT_SCREENS = {};
