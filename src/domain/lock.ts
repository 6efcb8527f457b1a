import type { Settings } from "./settings";

/** The longest time for which a system dialog may keep the app unlocked in the background. */
const MAX_SUSPENSION_MS = 60_000;

/** Some Android phones deliver a biometric result just before the app is active again. */
const CREDENTIAL_GRACE_MS = 2000;

export interface ClockReading {
  wallClockMs: number;
  uptimeMs: number;
}

export type LockPolicy = Pick<Settings, "lockEnabled" | "lockAfterSeconds">;

export type LifecycleState = "active" | "inactive" | "background";

interface BackgroundPeriod {
  start: ClockReading;
  /** Replaces the lock delay when it is longer. */
  graceMs: number;
}

export interface LockState {
  phase: "locked" | "unlocked";
  lifecycle: LifecycleState;
  backgroundPeriod: BackgroundPeriod | null;
  suspensionEndUptimeMs: number | null;
}

export type LockEvent =
  | { type: "lifecycleChanged"; lifecycle: LifecycleState; policy: LockPolicy; time: ClockReading }
  | { type: "credentialAccepted"; time: ClockReading }
  | { type: "lockDisabled" }
  | { type: "suspensionStarted"; time: ClockReading }
  | { type: "suspensionEnded" };

export function createLockState(policy: LockPolicy, lifecycle: LifecycleState): LockState {
  return {
    phase: policy.lockEnabled ? "locked" : "unlocked",
    lifecycle,
    backgroundPeriod: null,
    suspensionEndUptimeMs: null,
  };
}

function enterBackground(state: LockState, policy: LockPolicy, time: ClockReading): LockState {
  // Only Android reports a dialog as `background`, and it never passes through `inactive`.
  const suspensionEnd = state.lifecycle === "active" ? state.suspensionEndUptimeMs : null;
  const graceMs = suspensionEnd === null ? 0 : Math.max(0, suspensionEnd - time.uptimeMs);
  const isDue = policy.lockEnabled && policy.lockAfterSeconds === 0 && graceMs === 0;
  return {
    ...state,
    phase: isDue ? "locked" : state.phase,
    backgroundPeriod: { start: time, graceMs },
  };
}

function isDelayExceeded(
  { start, graceMs }: BackgroundPeriod,
  policy: LockPolicy,
  time: ClockReading,
): boolean {
  const wallClockDurationMs = time.wallClockMs - start.wallClockMs;
  const backgroundDurationMs = Math.max(wallClockDurationMs, time.uptimeMs - start.uptimeMs);
  const delayMs = Math.max(policy.lockAfterSeconds * 1000, graceMs);
  return wallClockDurationMs < 0 || backgroundDurationMs > delayMs;
}

function leaveBackground(state: LockState, policy: LockPolicy, time: ClockReading): LockState {
  const period = state.backgroundPeriod;
  const isDue = policy.lockEnabled && period !== null && isDelayExceeded(period, policy, time);
  return { ...state, phase: isDue ? "locked" : state.phase, backgroundPeriod: null };
}

/** Decides when the app locks. Only `credentialAccepted` and `lockDisabled` unlock it. */
export function reduceLock(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case "lifecycleChanged": {
      const { lifecycle, policy, time } = event;
      if (lifecycle === state.lifecycle) return state;
      const applyTransition = lifecycle === "background" ? enterBackground : leaveBackground;
      return { ...applyTransition(state, policy, time), lifecycle };
    }
    case "credentialAccepted": {
      const period = { start: event.time, graceMs: CREDENTIAL_GRACE_MS };
      const backgroundPeriod = state.lifecycle === "background" ? period : null;
      return { ...state, phase: "unlocked", backgroundPeriod };
    }
    case "lockDisabled":
      return { ...state, phase: "unlocked" };
    case "suspensionStarted":
      return { ...state, suspensionEndUptimeMs: event.time.uptimeMs + MAX_SUSPENSION_MS };
    case "suspensionEnded":
      return { ...state, suspensionEndUptimeMs: null };
  }
}
