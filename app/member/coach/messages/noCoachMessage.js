export const NO_COACH_MESSAGE = 'Your coach will be assigned soon';
