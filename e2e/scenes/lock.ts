import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n/translation";
import {
  enableLock,
  enableLockWithBiometrics,
  enterPasscode,
  enterWrongPasscodes,
  leaveAndReturn,
  passAgeGate,
} from "../support/lock";
import { pressControl, setPageVisibility, typeText } from "../support/preview";
import type { Scene } from "../support/scene";

const EMPTY_URL = "/?data=empty";
const BIOMETRICS_URL = "/?data=empty&biometrics=success";

async function showLockScreen(page: Page, t: Translate): Promise<void> {
  await enableLock(page, t);
  await leaveAndReturn(page);
}

async function relaunchWithBiometrics(page: Page, t: Translate, mode: string): Promise<void> {
  await enableLockWithBiometrics(page, t);
  await page.goto(`${EMPTY_URL}&biometrics=${mode}`);
  await page.getByRole("heading", { name: t("lock.entry.title") }).waitFor();
}

async function openDeletionDialog(page: Page, t: Translate): Promise<void> {
  await pressControl(page, t("common.tabs.settings"), "tab");
  await pressControl(page, t("lock.deletion.action"));
}

export const scenes: Scene[] = [
  { name: "lock-setup", url: "/", prepare: passAgeGate },
  {
    name: "lock-setup-confirm",
    url: "/",
    async prepare(page, t) {
      await passAgeGate(page, t);
      await pressControl(page, t("lock.setup.length", { count: 6 }), "radio");
      await enterPasscode(page, t, "123456");
      await pressControl(page, "1");
    },
  },
  {
    name: "lock-setup-mismatch",
    url: "/",
    async prepare(page, t) {
      await passAgeGate(page, t);
      await enterPasscode(page, t);
      await enterPasscode(page, t, "0000");
    },
  },
  { name: "lock-biometrics-offer", url: BIOMETRICS_URL, prepare: enableLock },
  {
    name: "lock-offer-card",
    url: "/",
    async prepare(page, t) {
      await passAgeGate(page, t);
      await pressControl(page, t("lock.setup.skip"));
      await pressControl(page, t("common.addRecord"));
      await typeText(page, t("record.duration"), "30");
      await pressControl(page, t("common.save"));
      await page.getByRole("button", { name: t("lock.offer.action") }).scrollIntoViewIfNeeded();
    },
  },
  { name: "lock-settings", url: BIOMETRICS_URL, prepare: enableLockWithBiometrics },
  {
    name: "lock-settings-delay",
    url: EMPTY_URL,
    async prepare(page, t) {
      await enableLock(page, t);
      await pressControl(page, `${t("lock.settings.lockAfter")}, ${t("lock.settings.delay.0s")}`);
    },
  },
  {
    name: "lock-verification",
    url: EMPTY_URL,
    async prepare(page, t) {
      await enableLock(page, t);
      await pressControl(page, t("lock.settings.changePasscode"));
    },
  },
  {
    name: "lock-screen",
    url: BIOMETRICS_URL,
    async prepare(page, t) {
      await relaunchWithBiometrics(page, t, "failure");
      for (const digit of "12") await pressControl(page, digit);
    },
  },
  {
    name: "lock-wrong-passcode",
    url: EMPTY_URL,
    async prepare(page, t) {
      await showLockScreen(page, t);
      await enterWrongPasscodes(page, t, 1);
    },
  },
  {
    name: "lock-cooldown",
    url: EMPTY_URL,
    async prepare(page, t) {
      await showLockScreen(page, t);
      await enterWrongPasscodes(page, t, 5);
    },
  },
  {
    name: "lock-enrollment-changed",
    url: BIOMETRICS_URL,
    prepare: (page, t) => relaunchWithBiometrics(page, t, "changed"),
  },
  {
    name: "lock-forgot",
    url: EMPTY_URL,
    async prepare(page, t) {
      await showLockScreen(page, t);
      await pressControl(page, t("lock.forgot.title"));
    },
  },
  {
    name: "lock-forgot-owner-failed",
    url: BIOMETRICS_URL,
    async prepare(page, t) {
      await relaunchWithBiometrics(page, t, "failure");
      await pressControl(page, t("lock.forgot.title"));
      await pressControl(page, t("lock.deletion.action"));
    },
  },
  {
    name: "lock-passcode-missing",
    url: EMPTY_URL,
    async prepare(page, t) {
      await enableLock(page, t);
      await page.evaluate(() => localStorage.removeItem("linen.passcode"));
      await page.reload();
      await page.getByRole("heading", { name: t("lock.entry.missingTitle") }).waitFor();
    },
  },
  { name: "lock-delete-first", url: EMPTY_URL, prepare: openDeletionDialog },
  {
    name: "lock-delete-final",
    url: EMPTY_URL,
    async prepare(page, t) {
      await openDeletionDialog(page, t);
      await pressControl(page, t("common.continue"));
    },
  },
  {
    name: "lock-app-switcher",
    url: "/?data=sample",
    prepare: (page) => setPageVisibility(page, "hidden"),
  },
];
