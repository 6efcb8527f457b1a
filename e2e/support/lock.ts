import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n/translation";
import { pressControl, setPageVisibility } from "./preview";

export const TEST_PASSCODE = "1234";

/** Types `passcode` on the visible keypad, and waits until the keypad has cleared or closed. */
export async function enterPasscode(
  page: Page,
  t: Translate,
  passcode = TEST_PASSCODE,
): Promise<void> {
  for (const digit of passcode) await pressControl(page, digit);
  const name = t("lock.keypad.progress", { entered: passcode.length, total: passcode.length });
  await page.getByRole("img", { name }).waitFor({ state: "hidden" });
}

/** Opens Settings and sets `TEST_PASSCODE`. Where biometrics exist, their offer follows. */
export async function enableLock(page: Page, t: Translate): Promise<void> {
  await pressControl(page, t("common.tabs.settings"), "tab");
  await pressControl(page, t("lock.settings.appLock"), "switch");
  await enterPasscode(page, t);
  await enterPasscode(page, t);
}

export async function enableLockWithBiometrics(page: Page, t: Translate): Promise<void> {
  await enableLock(page, t);
  await pressControl(page, t("lock.biometrics.fingerprint.use"));
  await page.getByRole("switch", { name: t("lock.biometrics.fingerprint.name") }).waitFor();
}

export async function leaveAndReturn(page: Page): Promise<void> {
  await setPageVisibility(page, "hidden");
  await setPageVisibility(page, "visible");
}

export async function enterWrongPasscodes(page: Page, t: Translate, count: number): Promise<void> {
  for (let attempt = 0; attempt < count; attempt += 1) await enterPasscode(page, t, "0000");
}

export async function passAgeGate(page: Page, t: Translate): Promise<void> {
  await pressControl(page, t("onboarding.ageConfirmation"), "checkbox");
  await pressControl(page, t("common.continue"));
}
