export const clock = {
  now: () => new Date(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
