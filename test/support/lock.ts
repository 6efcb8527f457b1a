import { act, fireEvent, screen } from "expo-router/testing-library";

import { writePasscodeSecret } from "../../src/db/passcodeSecret";
import type { LifecycleState } from "../../src/services/appLifecycle";
import { advanceTime, type AppOptions, launchApp, prepareServices } from "./renderApp";
import type { TestServices } from "./testServices";

export const TEST_PASSCODE = "1234";

/** Like `prepareServices`, with the lock on. `settings.biometricsEnabled` also gets its token. */
export async function prepareLockedServices(options: AppOptions = {}): Promise<TestServices> {
  const enrollmentToken = options.settings?.biometricsEnabled ? "first" : null;
  const settings = { lockEnabled: true, enrollmentToken, ...options.settings };
  const services = await prepareServices({ ...options, settings });
  await writePasscodeSecret(services, TEST_PASSCODE);
  return services;
}

/** Types `passcode` on the visible keypad, and waits for its effects. */
export async function enterPasscode(passcode = TEST_PASSCODE): Promise<void> {
  for (const digit of passcode) fireEvent.press(await screen.findByRole("button", { name: digit }));
  await advanceTime();
}

/** Launches a diary that has the lock on, and stops at the lock screen. */
export async function renderLockedApp(options: AppOptions = {}): Promise<TestServices> {
  const services = await prepareLockedServices(options);
  await launchApp(services, options.url);
  return services;
}

/** Launches a diary that has the lock on, and unlocks it with `TEST_PASSCODE`. */
export async function renderUnlockedApp(options: AppOptions = {}): Promise<TestServices> {
  const services = await renderLockedApp(options);
  await enterPasscode();
  return services;
}

export async function setLifecycle(services: TestServices, state: LifecycleState): Promise<void> {
  act(() => services.appLifecycle.setState(state));
  await advanceTime();
}

/** Sends the app to the background for `durationMs`, then makes it active again. */
export async function leaveAndReturn(services: TestServices, durationMs = 1000): Promise<void> {
  await setLifecycle(services, "background");
  await advanceTime(durationMs);
  await setLifecycle(services, "active");
}

export async function enterWrongPasscodes(count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) await enterPasscode("0000");
}

export function expectLocked(): void {
  expect(screen.getByRole("heading", { name: "Enter passcode" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Calendar" })).toBeNull();
}

/** Asserts that a tab screen is showing. */
export function expectUnlocked(): void {
  expect(screen.getByRole("tab", { name: "Calendar" })).toBeOnTheScreen();
}

/** Makes every write of the running app fail as on a full disk. */
export function fillDisk(services: TestServices): void {
  const error = new Error("database or disk is full");
  jest.spyOn(services.databaseStorage.getConnection(), "run").mockRejectedValue(error);
}
