import {
  createAttempts,
  getRemainingCooldownMs,
  hasRebootedSinceCooldown,
} from "../../../src/domain/cooldown";

const START = { wallClockMs: Date.parse("2027-01-23T22:12:00Z"), uptimeMs: 500_000 };

test.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [8, 240],
  [9, 480],
  [10, 900],
  [5000, 900],
])("%i failed attempts start a cooldown of %i s", (failedAttempts, expectedSeconds) => {
  const attempts = createAttempts(failedAttempts, START);
  expect(getRemainingCooldownMs(attempts, START.uptimeMs)).toBe(expectedSeconds * 1000);
});

test("stores the wall-clock end of the cooldown", () => {
  expect(createAttempts(5, START).lockoutUntil).toBe("2027-01-23T22:12:30.000Z");
});

test.each([
  [529_999, 1],
  [530_000, 0],
  [900_000, 0],
  [1000, 30_000],
])("at uptime %i ms, %i ms of the first cooldown remain", (uptimeMs, expectedMs) => {
  expect(getRemainingCooldownMs(createAttempts(5, START), uptimeMs)).toBe(expectedMs);
});

test.each([
  [499_999, true],
  [500_000, false],
])("uptime %i ms indicates a reboot: %s", (uptimeMs, isExpected) => {
  expect(hasRebootedSinceCooldown(createAttempts(5, START), uptimeMs)).toBe(isExpected);
});
