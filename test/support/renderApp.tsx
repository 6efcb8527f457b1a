import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import type { MembershipState } from "../../dev/fakes/billing";
import { writeDiary } from "../../dev/sample/sampleDiary";
import { AppProviders } from "../../src/AppProviders";
import { createDatabase, type Database } from "../../src/db/database";
import { openDatabase } from "../../src/db/openDatabase";
import { cacheEntitlement } from "../../src/db/repositories/entitlement";
import { getLatestRecords } from "../../src/db/repositories/records";
import { saveSettings } from "../../src/db/repositories/settings";
import type { Diary } from "../../src/domain/diary";
import type { Settings } from "../../src/domain/settings";
import { createTestServices, type ServiceOptions, type TestServices } from "./testServices";

export interface AppOptions extends ServiceOptions {
  url?: string;
  diary?: Partial<Diary>;
  settings?: Partial<Settings>;
  membership?: MembershipState;
}

/** Advances the fake timers and lets pending queries and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Each render can start a query whose result renders again.
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Launches the real routes on `services`, with whatever their storage holds. */
export async function launchApp(services: TestServices, url = "/"): Promise<void> {
  renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Creates services whose storage holds an onboarded diary without a lock. */
export async function prepareServices(options: AppOptions = {}): Promise<TestServices> {
  const services = createTestServices(options);
  const database = await openDatabase(services);
  await saveSettings(database, { ageConfirmed: true, lockOffer: "finished", ...options.settings });
  await writeDiary(database, options.diary ?? {});
  await cacheEntitlement(database, services.billing.setMembership(options.membership ?? "none"));
  await database.close();
  return services;
}

export async function renderApp(options: AppOptions = {}): Promise<TestServices> {
  const services = await prepareServices(options);
  await launchApp(services, options.url);
  return services;
}

/** Ends the app without warning and launches it again on the same storage. */
export async function restartApp(services: TestServices, url = "/"): Promise<void> {
  screen.unmount();
  await advanceTime();
  await launchApp(services, url);
}

/** Returns a handle on the running app's connection, for asserting what is stored. */
export function getAppDatabase(services: TestServices): Database {
  return createDatabase(services.databaseStorage.getConnection());
}

/** Returns the running app's stored records, newest first. */
export function getStoredRecords(services: TestServices) {
  return getLatestRecords(getAppDatabase(services), Number.MAX_SAFE_INTEGER);
}

/** Presses the control with `name` and `role`, and waits for its effects. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Replaces the text of the input labeled `label`, and waits for its effects. */
export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
