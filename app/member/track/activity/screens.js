export const ACTIVITY_SCREENS = {};
