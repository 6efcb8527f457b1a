import fc from "fast-check";
import { setImmediate } from "node:timers/promises";
import { createStore } from "zustand";

import { createFakeAppLifecycle } from "../../../dev/fakes/appLifecycle";
import { createFakeBiometrics } from "../../../dev/fakes/biometrics";
import { writePasscodeSecret } from "../../../src/db/passcodeSecret";
import { getSettings } from "../../../src/db/repositories/settings";
import { LOCK_DELAYS_SECONDS, type Settings } from "../../../src/domain/settings";
import { createLockStore, type LockStore } from "../../../src/stores/lockStore";
import type { SettingsState } from "../../../src/stores/settingsStore";
import { createStorageServices } from "../../support/storageServices";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";
import { openTestDatabase } from "../../support/testDatabase";

const PASSCODE = "1234";
const COOLDOWN_SECONDS_BY_FAILURES = [0, 0, 0, 0, 0, 30, 60, 120, 240, 480];

function createStepArbitrary<const Type extends string, const Value>(type: Type, values: Value[]) {
  return fc.constantFrom(...values).map((value) => ({ type, value }));
}

const stepArbitrary = fc.oneof(
  createStepArbitrary("lifecycle", ["active", "inactive", "background"]),
  createStepArbitrary("lifecycle", ["active", "background"]),
  createStepArbitrary("elapse", [1, 29_999, 30_000, 30_001, 60_001, 300_001, 900_000]),
  createStepArbitrary("setClock", [-86_400_000, -1, 45_000, 86_400_000]),
  createStepArbitrary("passcode", [PASSCODE, "0000", "1235", "123", "12345", ""]),
  createStepArbitrary("guesses", [3, 5]),
  createStepArbitrary("biometrics", ["success", "failure", "failure", "unavailable", "changed"]),
  createStepArbitrary("relaunch", ["restart", "reboot"]),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The specification as counters of elapsed time, independent of the reducer's timestamps. */
function createReference(delaySeconds: number) {
  const state = { isLocked: true, isInBackground: false };
  let background = { elapsedMs: 0, clockShiftMs: 0 };
  let failureCount = 0;
  let cooldownElapsedMs = 0;
  let hasBiometrics = true;

  function getCooldownMs(): number {
    return (COOLDOWN_SECONDS_BY_FAILURES[failureCount] ?? 900) * 1000;
  }

  function submitCredential(isValid: boolean, countsAsFailure: boolean): void {
    if (cooldownElapsedMs < getCooldownMs()) return;
    if (isValid) {
      state.isLocked = false;
      failureCount = 0;
    } else if (countsAsFailure) {
      failureCount += 1;
      cooldownElapsedMs = 0;
    }
  }

  function changeLifecycle(isInBackground: boolean): void {
    if (isInBackground === state.isInBackground) return;
    state.isInBackground = isInBackground;
    if (isInBackground) background = { elapsedMs: 0, clockShiftMs: 0 };
    const { elapsedMs, clockShiftMs } = background;
    const isLate = elapsedMs + Math.max(0, clockShiftMs) > delaySeconds * 1000;
    if (delaySeconds === 0 || isLate || elapsedMs + clockShiftMs < 0) state.isLocked = true;
  }

  return {
    state,
    submitCredential,
    changeLifecycle,
    advanceTime(durationMs: number): void {
      background.elapsedMs += durationMs;
      cooldownElapsedMs += durationMs;
    },
    shiftClock(shiftMs: number): void {
      background.clockShiftMs += shiftMs;
    },
    submitBiometrics(mode: string): void {
      if (mode === "changed" && cooldownElapsedMs >= getCooldownMs()) hasBiometrics = false;
      submitCredential(hasBiometrics && mode === "success", false);
    },
    relaunchApp(isReboot: boolean): void {
      Object.assign(state, { isLocked: true, isInBackground: false });
      if (isReboot) cooldownElapsedMs = 0;
    },
  };
}

test("unlocks only for a valid credential outside a cooldown, and locks when due", async () => {
  const storageServices = createStorageServices(createTemporaryDirectory());
  const defaultSettings = await getSettings(await openTestDatabase());
  await writePasscodeSecret(storageServices, PASSCODE);

  async function runSteps(
    lockAfterSeconds: Settings["lockAfterSeconds"],
    steps: Step[],
  ): Promise<void> {
    const time = { wallClockMs: 1_800_000_000_000, uptimeMs: 0, bootUptimeMs: 1e12 };
    const biometrics = createFakeBiometrics("failure");
    const clock = {
      getNow: () => new Date(time.wallClockMs),
      getUptimeMs: () => time.bootUptimeMs + time.uptimeMs,
    };
    const settingsStore = createStore<SettingsState>((setState) => ({
      settings: {
        ...defaultSettings,
        lockAfterSeconds,
        lockEnabled: true,
        biometricsEnabled: true,
        enrollmentToken: "first",
      },
      updateSettings: async (changes) =>
        setState(({ settings }) => ({ settings: { ...settings, ...changes } })),
    }));

    async function launchStore(): Promise<LockStore> {
      const appLifecycle = createFakeAppLifecycle();
      const services = { ...storageServices, appLifecycle, biometrics, clock };
      const launchedStore = createLockStore(services, settingsStore);
      await launchedStore.actions.loadCredentials();
      return launchedStore;
    }

    const reference = createReference(lockAfterSeconds);
    let store = await launchStore();

    async function submitPasscode(passcode: string): Promise<void> {
      await store.actions.submitPasscode(passcode);
      reference.submitCredential(passcode === PASSCODE, true);
    }

    for (const { type, value } of steps) {
      const acceptsInput = !reference.state.isInBackground;
      if (type === "lifecycle") {
        store.actions.changeLifecycle(value);
        // Becoming active starts an asynchronous read of the biometric enrollment.
        await setImmediate();
        reference.changeLifecycle(value === "background");
      } else if (type === "elapse") {
        time.uptimeMs += value;
        time.wallClockMs += value;
        reference.advanceTime(value);
      } else if (type === "setClock") {
        time.wallClockMs += value;
        reference.shiftClock(value);
      } else if (type === "relaunch") {
        // Each boot reads a lower uptime than every earlier one, so each reboot is detectable.
        if (value === "reboot") time.bootUptimeMs -= 1e9;
        store = await launchStore();
        reference.relaunchApp(value === "reboot");
      } else if (type === "passcode" && acceptsInput) {
        await submitPasscode(value);
      } else if (type === "guesses" && acceptsInput) {
        for (let index = 0; index < value; index += 1) await submitPasscode("9999");
      } else if (type === "biometrics" && acceptsInput) {
        biometrics.setMode(value);
        await store.actions.submitBiometrics({ message: "Unlock", cancelLabel: "Cancel" });
        reference.submitBiometrics(value);
      }
      expect(store.getState().lock.phase).toBe(reference.state.isLocked ? "locked" : "unlocked");
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...LOCK_DELAYS_SECONDS),
      fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
      runSteps,
    ),
    { seed: 20270123, numRuns: 1000 },
  );
});
