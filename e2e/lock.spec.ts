import { expect, type Locator, type Page, test } from "@playwright/test";

import { createTranslate } from "../src/i18n/translation";
import {
  enableLock,
  enableLockWithBiometrics,
  enterPasscode,
  enterWrongPasscodes,
  leaveAndReturn,
  passAgeGate,
} from "./support/lock";
import { NOW, openPreview, pressControl, setPageVisibility, typeText } from "./support/preview";

const t = createTranslate("en", String);

function getLockTitle(page: Page): Locator {
  return page.getByRole("heading", { name: "Enter passcode" });
}

async function openWithLock(page: Page, url = "/?data=empty"): Promise<void> {
  await openPreview(page, url);
  await enableLock(page, t);
}

async function setOneMinuteDelay(page: Page): Promise<void> {
  await pressControl(page, "Lock after, Immediately");
  await pressControl(page, "1 minute", "radio");
  await page.getByRole("button", { name: "Lock after, 1 minute" }).waitFor();
}

test("acceptance check 7: the app is covered in the background and locks after the delay", async ({
  page,
}) => {
  await openWithLock(page);
  await setOneMinuteDelay(page);

  await setPageVisibility(page, "hidden");
  const cover = page.getByTestId("privacy-cover");
  await expect(cover).toBeInViewport({ ratio: 1 });
  await expect(cover).toHaveCSS("background-color", "rgb(245, 239, 236)");
  await expect(cover.locator("[style*='blur(']")).toHaveCount(1);

  await page.clock.fastForward(61_000);
  await setPageVisibility(page, "visible");
  await expect(getLockTitle(page)).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("acceptance check 8: five wrong passcodes block the keypad for 30 s", async ({ page }) => {
  await openWithLock(page);
  await leaveAndReturn(page);
  await page.clock.pauseAt(NOW.getTime() + 3_600_000);
  await enterWrongPasscodes(page, t, 5);
  await expect(page.getByRole("timer")).toHaveText("Too many attempts. Try again in 0:30");

  const digitKey = page.getByRole("button", { name: "1", exact: true });
  await page.clock.runFor(29_000);
  await expect(digitKey).toBeDisabled();
  await page.clock.runFor(1250);
  await expect(digitKey).toBeEnabled();
});

test("acceptance check 12: Delete all data returns to the age gate and an empty diary", async ({
  page,
}) => {
  await openWithLock(page, "/?data=sample");
  await pressControl(page, "Delete all data");
  await enterPasscode(page, t);
  await pressControl(page, "Continue");
  await pressControl(page, "I understand that it’s permanent", "checkbox");
  await pressControl(page, "Delete everything");

  await expect(page.getByRole("checkbox", { name: "I am 18 or older" })).toBeVisible();
  await passAgeGate(page, t);
  await pressControl(page, "Skip");
  await expect(page.getByText("No records yet")).toBeVisible();
});

test("a passcode from onboarding locks the next launch", async ({ page }) => {
  await openPreview(page, "/");
  await passAgeGate(page, t);
  await enterPasscode(page, t);
  await enterPasscode(page, t);
  await page.getByText("No records yet").waitFor();
  await page.reload();
  await expect(getLockTitle(page)).toBeVisible();
});

test("locks when the clock was set back in the background", async ({ page }) => {
  await openWithLock(page);
  await setOneMinuteDelay(page);
  await setPageVisibility(page, "hidden");
  await page.clock.setSystemTime(NOW.getTime() - 300_000);
  await setPageVisibility(page, "visible");
  await expect(getLockTitle(page)).toBeVisible();
});

test("a cooldown survives a clock that was set forward and a restart", async ({ page }) => {
  await openWithLock(page);
  await leaveAndReturn(page);
  await enterWrongPasscodes(page, t, 5);
  await page.clock.setSystemTime(NOW.getTime() + 86_400_000);
  await page.reload();
  await expect(page.getByRole("timer")).toContainText("Too many attempts");
});

test("hides the editor and its dialog, and restores both after unlocking", async ({ page }) => {
  await openWithLock(page);
  await pressControl(page, "Add record");
  await typeText(page, "Notes", "A private note");
  await pressControl(page, "Close");
  await page.getByRole("heading", { name: "Discard your changes?" }).waitFor();

  await leaveAndReturn(page);
  await expect(page.getByRole("heading")).toHaveText(["Enter passcode"]);
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await enterPasscode(page, t);
  await pressControl(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("A private note");
});

test("an open sheet keeps its typed text behind the lock", async ({ page }) => {
  await openWithLock(page);
  await pressControl(page, "Add record");
  await pressControl(page, "Add partner");
  await typeText(page, "Name", "Alex");
  await leaveAndReturn(page);
  // The sheet library unmounts a closed sheet's content once it has settled.
  await page.clock.runFor(2000);
  await enterPasscode(page, t);
  await expect(page.getByRole("button", { name: "Add “Alex”" })).toBeInViewport();
});

test("a link to a record shows nothing of it until the app is unlocked", async ({ page }) => {
  await openWithLock(page);
  await pressControl(page, "Add record");
  await typeText(page, "Duration", "30");
  await typeText(page, "Notes", "A private note");
  await pressControl(page, "Save");
  await pressControl(page, "Calendar", "tab");
  await pressControl(page, /30 min/);
  await page.waitForURL(/record\//);

  await page.goto(page.url());
  await expect(getLockTitle(page)).toBeVisible();
  await expect(page.getByText("A private note")).toHaveCount(0);
  await enterPasscode(page, t);
  await expect(page.getByText("A private note").last()).toBeVisible();
});

test("biometrics unlock without the keypad", async ({ page }) => {
  await openPreview(page, "/?data=empty&biometrics=success");
  await enableLockWithBiometrics(page, t);
  await setPageVisibility(page, "hidden");
  await getLockTitle(page).waitFor();
  await setPageVisibility(page, "visible");
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
});

test("stays locked and explains the reset when the passcode hash is gone", async ({ page }) => {
  await openWithLock(page);
  await page.evaluate(() => localStorage.removeItem("linen.passcode"));
  await page.reload();
  await expect(page.getByRole("heading")).toHaveText(["Linen can’t be unlocked"]);
});

test("secrets from an earlier installation do not lock a first launch", async ({ page }) => {
  await page.addInitScript(() => {
    const secret = { passcodeHash: "a".repeat(64), salt: "b".repeat(32), digitCount: 4 };
    localStorage.setItem("linen.databaseKey", "c".repeat(64));
    localStorage.setItem("linen.passcode", JSON.stringify(secret));
  });
  await openPreview(page, "/");
  await expect(page.getByRole("checkbox", { name: "I am 18 or older" })).toBeVisible();
});
