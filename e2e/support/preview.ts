import type { Page } from "@playwright/test";

/** Saturday, 23 January 2027, 23:12 in Berlin. */
export const NOW = new Date("2027-01-23T22:12:00Z");

/** Opens `url` with the clock set to `NOW`, from where it keeps running. */
export async function openPreview(page: Page, url: string): Promise<void> {
  await page.clock.install({ time: NOW });
  await page.goto(url);
}

/** Clicks the control with exactly this accessible name, or the first match of a pattern. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).first().click();
}

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** Moves the app to the background or the foreground, as switching tabs does. */
export async function setPageVisibility(page: Page, state: "visible" | "hidden"): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
