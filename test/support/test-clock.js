export const TEST_START_TIME = "2027-01-08T12:00:00+01:00";

/** A clock that runs at normal speed from `startTime`, and that a test can move. */
export function createTestClock(startTime = TEST_START_TIME) {
  let offsetMs = new Date(startTime) - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
