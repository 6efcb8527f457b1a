import { createStore, type StoreApi } from "zustand";

import {
  isPasscodeCorrect,
  type PasscodeSecret,
  readPasscodeSecret,
  writePasscodeSecret,
} from "../db/passcodeSecret";
import {
  type Attempts,
  createAttempts,
  getRemainingCooldownMs,
  hasRebootedSinceCooldown,
  NO_ATTEMPTS,
  UNSTORED_ATTEMPT_DELAY_MS,
} from "../domain/cooldown";
import {
  type ClockReading,
  createLockState,
  type LockEvent,
  type LockState,
  reduceLock,
} from "../domain/lock";
import type { Settings } from "../domain/settings";
import type { Services } from "../services";
import type { LifecycleState } from "../services/appLifecycle";
import type { AuthenticationPrompt, BiometricKind } from "../services/biometrics";
import type { SettingsStore } from "./settingsStore";

export type PasscodeState =
  | { status: "loading" | "missing" | "unreadable" }
  | { status: "ready"; secret: PasscodeSecret };

/** A full-screen step above the unlocked app. Locking closes it. */
export type LockPrompt =
  | { type: "verification"; allowsBiometrics: boolean; resolve: (isVerified: boolean) => void }
  | { type: "newPasscode"; resolve: (isSaved: boolean) => void }
  | { type: "biometricsOffer"; kind: BiometricKind };

export interface LockStoreState {
  lock: LockState;
  prompt: LockPrompt | null;
  passcode: PasscodeState;
  /** Follows the stored attempts, and keeps counting when they cannot be written. */
  attempts: Attempts;
  /** `delayed` is the wait before an attempt that could not be stored is compared. */
  attemptStatus: "idle" | "checking" | "delayed";
  biometricKind: BiometricKind | null;
  hasEnrollmentChanged: boolean;
}

export interface LockActions {
  /** Reads the passcode secret and the biometric kind. A failed read becomes the state. */
  loadCredentials: () => Promise<void>;
  changeLifecycle: (lifecycle: LifecycleState) => void;
  runWithSuspension: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** A correct `passcode` unlocks the app or completes the open verification. */
  submitPasscode: (passcode: string) => Promise<"accepted" | "rejected" | "ignored">;
  submitBiometrics: (prompt: AuthenticationPrompt) => Promise<void>;
  /** Resolves `true` at once with the lock off, and `false` while locked or already prompting. */
  requestVerification: (options: { allowsBiometrics: boolean }) => Promise<boolean>;
  /** Resolves with whether a passcode was saved. Verify the current passcode first. */
  requestNewPasscode: () => Promise<boolean>;
  closePrompt: () => void;
  /** Changes the passcode, or turns the lock on and then offers biometrics. */
  savePasscode: (passcode: string) => Promise<void>;
  disableLock: () => Promise<void>;
  /** Resolves `false`, with nothing changed, when the biometric prompt fails. */
  enableBiometrics: (prompt: AuthenticationPrompt) => Promise<boolean>;
  disableBiometrics: () => Promise<void>;
}

export type LockStore = StoreApi<LockStoreState> & { actions: LockActions };

export type LockServices = Pick<
  Services,
  "appLifecycle" | "biometrics" | "clock" | "crypto" | "secretStorage"
>;

const BIOMETRICS_OFF = { biometricsEnabled: false, enrollmentToken: null };

export function createLockStore(services: LockServices, settingsStore: SettingsStore): LockStore {
  const { appLifecycle, biometrics, clock, secretStorage } = services;
  const { updateSettings } = settingsStore.getState();
  const getSettings = (): Settings => settingsStore.getState().settings;
  const { failedAttempts, lockoutUntil, lockoutStartUptimeMs } = getSettings();
  const store = createStore<LockStoreState>(() => ({
    lock: createLockState(getSettings(), appLifecycle.getState()),
    prompt: null,
    passcode: { status: "loading" },
    attempts: { failedAttempts, lockoutUntil, lockoutStartUptimeMs },
    attemptStatus: "idle",
    biometricKind: null,
    hasEnrollmentChanged: false,
  }));
  const { getState, setState } = store;
  let backgroundCount = 0;
  let isBiometricPromptOpen = false;

  function readClock(): ClockReading {
    return { wallClockMs: clock.getNow().getTime(), uptimeMs: clock.getUptimeMs() };
  }

  /** Resolves with whether the write succeeded. A full disk must not keep the owner out. */
  function tryUpdateSettings(changes: Partial<Settings>): Promise<boolean> {
    return updateSettings(changes).then(
      () => true,
      () => false,
    );
  }

  async function openPrompt(
    createPrompt: (resolve: (isCompleted: boolean) => void) => LockPrompt,
  ): Promise<boolean> {
    if (getState().lock.phase === "locked" || getState().prompt) return false;
    return new Promise((resolve) => setState({ prompt: createPrompt(resolve) }));
  }

  function closePrompt(isCompleted: boolean): void {
    const { prompt } = getState();
    setState({ prompt: null });
    if (prompt && "resolve" in prompt) prompt.resolve(isCompleted);
  }

  function dispatchEvent(event: LockEvent): void {
    setState({ lock: reduceLock(getState().lock, event) });
    if (getState().lock.phase === "locked") closePrompt(false);
  }

  function acceptCredential(): void {
    setState({ hasEnrollmentChanged: false });
    dispatchEvent({ type: "credentialAccepted", time: readClock() });
    if (getState().prompt?.type === "verification") closePrompt(true);
  }

  /** Returns the secret to check an attempt against, or `null` while no attempt is allowed. */
  function getSecretForAttempt(): PasscodeSecret | null {
    const { passcode, attempts, attemptStatus } = getState();
    const isBlocked =
      attemptStatus !== "idle" || getRemainingCooldownMs(attempts, clock.getUptimeMs()) > 0;
    return passcode.status === "ready" && !isBlocked ? passcode.secret : null;
  }

  async function resetAttempts(): Promise<void> {
    setState({ attempts: NO_ATTEMPTS });
    if (getSettings().failedAttempts > 0) await tryUpdateSettings(NO_ATTEMPTS);
  }

  /** Stores the attempt as failed first, so ending the process cannot undo a wrong guess. */
  async function checkPasscode(secret: PasscodeSecret, passcode: string): Promise<boolean> {
    const attemptCount = getState().attempts.failedAttempts + 1;
    let attempts = createAttempts(attemptCount, readClock());
    if (!(await tryUpdateSettings(attempts))) {
      setState({ attemptStatus: "delayed" });
      await new Promise((resolve) => setTimeout(resolve, UNSTORED_ATTEMPT_DELAY_MS));
      attempts = createAttempts(attemptCount, readClock());
    }
    const isCorrect = await isPasscodeCorrect(services, secret, passcode);
    if (isCorrect) await resetAttempts();
    else setState({ attempts });
    return isCorrect;
  }

  /** Resolves with whether biometrics may unlock. A changed enrollment turns them off. */
  async function checkEnrollment(): Promise<boolean> {
    const { biometricsEnabled, enrollmentToken } = getSettings();
    if (!biometricsEnabled || enrollmentToken === null) return false;
    const hasChanged = await biometrics.hasEnrollmentChanged(enrollmentToken).catch(() => null);
    if (hasChanged) {
      setState({ hasEnrollmentChanged: true });
      await tryUpdateSettings(BIOMETRICS_OFF);
    }
    return hasChanged === false;
  }

  async function refreshBiometrics(): Promise<void> {
    const biometricKind = await biometrics.getKind().catch(() => null);
    setState({ biometricKind });
    // Without an enrollment there is no prompt, and so no check that would notice its removal.
    if (biometricKind === null) await checkEnrollment();
  }

  const actions: LockActions = {
    async loadCredentials() {
      const { attempts } = getState();
      if (hasRebootedSinceCooldown(attempts, clock.getUptimeMs())) {
        setState({ attempts: createAttempts(attempts.failedAttempts, readClock()) });
        await tryUpdateSettings(getState().attempts);
      }
      await refreshBiometrics();
      if (!getSettings().lockEnabled) return;
      try {
        const secret = await readPasscodeSecret(services);
        setState({ passcode: secret ? { status: "ready", secret } : { status: "missing" } });
      } catch {
        setState({ passcode: { status: "unreadable" } });
      }
    },
    changeLifecycle(lifecycle) {
      if (lifecycle === "background") backgroundCount += 1;
      const policy = getSettings();
      dispatchEvent({ type: "lifecycleChanged", lifecycle, policy, time: readClock() });
      if (lifecycle === "active") void refreshBiometrics();
    },
    async runWithSuspension(task) {
      dispatchEvent({ type: "suspensionStarted", time: readClock() });
      try {
        return await task();
      } finally {
        dispatchEvent({ type: "suspensionEnded" });
      }
    },
    async submitPasscode(passcode) {
      const secret = getSecretForAttempt();
      if (!secret) return "ignored";
      const initialBackgroundCount = backgroundCount;
      setState({ attemptStatus: "checking" });
      try {
        if (!(await checkPasscode(secret, passcode))) return "rejected";
      } finally {
        setState({ attemptStatus: "idle" });
      }
      // Timers pause in the background, so a delayed result could reach a different person.
      if (backgroundCount !== initialBackgroundCount) return "ignored";
      acceptCredential();
      return "accepted";
    },
    async submitBiometrics(prompt) {
      if (isBiometricPromptOpen || !getSecretForAttempt()) return;
      isBiometricPromptOpen = true;
      const isAccepted =
        (await checkEnrollment()) && (await biometrics.authenticateBiometric(prompt));
      isBiometricPromptOpen = false;
      if (!isAccepted) return;
      acceptCredential();
      await resetAttempts();
    },
    async requestVerification({ allowsBiometrics }) {
      if (!getSettings().lockEnabled) return true;
      return openPrompt((resolve) => ({ type: "verification", allowsBiometrics, resolve }));
    },
    requestNewPasscode: () => openPrompt((resolve) => ({ type: "newPasscode", resolve })),
    closePrompt: () => closePrompt(false),
    async savePasscode(passcode) {
      // The secret precedes `lockEnabled`, so an interruption never leaves a lock without one.
      const secret = await writePasscodeSecret(services, passcode);
      setState({ passcode: { status: "ready", secret } });
      if (getSettings().lockEnabled) return closePrompt(true);
      await updateSettings({ lockEnabled: true, lockOffer: "finished" });
      closePrompt(true);
      const kind = getState().biometricKind;
      if (kind) setState({ prompt: { type: "biometricsOffer", kind } });
    },
    async disableLock() {
      await updateSettings({ lockEnabled: false, ...BIOMETRICS_OFF, ...NO_ATTEMPTS });
      dispatchEvent({ type: "lockDisabled" });
      // A secret that stays behind is never read, and the next setup replaces it.
      await secretStorage.remove("passcode").catch(() => undefined);
    },
    async enableBiometrics(prompt) {
      if (!(await biometrics.authenticateBiometric(prompt))) return false;
      const enrollmentToken = await biometrics.createEnrollmentToken();
      await updateSettings({ biometricsEnabled: true, enrollmentToken });
      return true;
    },
    disableBiometrics: () => updateSettings(BIOMETRICS_OFF),
  };

  return { ...store, actions };
}
