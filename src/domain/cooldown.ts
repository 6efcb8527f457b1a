import type { ClockReading } from "./lock";
import type { Settings } from "./settings";

const FIRST_COOLDOWN_ATTEMPT = 5;
const FIRST_COOLDOWN_MS = 30_000;
const MAX_COOLDOWN_MS = 900_000;

/** Precedes the comparison of an attempt that could not be stored, since a restart forgets it. */
export const UNSTORED_ATTEMPT_DELAY_MS = 30_000;

export type Attempts = Pick<Settings, "failedAttempts" | "lockoutUntil" | "lockoutStartUptimeMs">;

export const NO_ATTEMPTS: Attempts = {
  failedAttempts: 0,
  lockoutUntil: null,
  lockoutStartUptimeMs: null,
};

function getCooldownMs(failedAttempts: number): number {
  if (failedAttempts < FIRST_COOLDOWN_ATTEMPT) return 0;
  const doublingCount = failedAttempts - FIRST_COOLDOWN_ATTEMPT;
  return Math.min(FIRST_COOLDOWN_MS * 2 ** doublingCount, MAX_COOLDOWN_MS);
}

/** Returns the state in which the cooldown for `failedAttempts`, if any, starts at `time`. */
export function createAttempts(failedAttempts: number, time: ClockReading): Attempts {
  const cooldownMs = getCooldownMs(failedAttempts);
  if (cooldownMs === 0) return { ...NO_ATTEMPTS, failedAttempts };
  return {
    failedAttempts,
    lockoutUntil: new Date(time.wallClockMs + cooldownMs).toISOString(),
    lockoutStartUptimeMs: time.uptimeMs,
  };
}

/** An uptime below the cooldown's start means that the device has rebooted since. */
export function hasRebootedSinceCooldown(attempts: Attempts, uptimeMs: number): boolean {
  return attempts.lockoutStartUptimeMs !== null && uptimeMs < attempts.lockoutStartUptimeMs;
}

/** Counts on the uptime clock only, so the wall clock can neither end nor prolong a cooldown. */
export function getRemainingCooldownMs(attempts: Attempts, uptimeMs: number): number {
  if (attempts.lockoutStartUptimeMs === null) return 0;
  const elapsedMs = Math.max(0, uptimeMs - attempts.lockoutStartUptimeMs);
  return Math.max(0, getCooldownMs(attempts.failedAttempts) - elapsedMs);
}
