export const INITIAL_INSTANT = '2027-01-08T09:00:00.000Z';

/** A clock that moves only when told to. */
export function createFakeClock() {
  let epochMs = Date.parse(INITIAL_INSTANT);

  return {
    now: () => new Date(epochMs),
    setTime(instant) {
      epochMs = Date.parse(instant);
    },
    advanceTime(durationMs) {
      epochMs += durationMs;
    },
  };
}
