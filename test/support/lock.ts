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
