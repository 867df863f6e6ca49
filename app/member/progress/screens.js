export const PROGRESS_SCREENS = {};
