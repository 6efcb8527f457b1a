import { expect, type Page, test } from "@playwright/test";

import { type HealthMode, SLOW_READ_DELAY_MS } from "../dev/fakes/health";
import { openPreview, pressControl } from "./support/preview";

async function importFromHealth(page: Page, health: HealthMode): Promise<void> {
  await openPreview(page, `/record/new?data=empty&membership=active&health=${health}`);
  await pressControl(page, "Import from Health");
}

async function expectBodyValues(
  page: Page,
  values: readonly [string, string, string],
): Promise<void> {
  await expect(page.getByRole("textbox", { name: "Calories" })).toHaveValue(values[0]);
  await expect(page.getByRole("textbox", { name: "Avg heart rate" })).toHaveValue(values[1]);
  await expect(page.getByRole("textbox", { name: "Max heart rate" })).toHaveValue(values[2]);
}

test("acceptance check 10: denied access shows the permission message and fills nothing", async ({
  page,
}) => {
  await importFromHealth(page, "denied");
  await expect(page.getByText("Allow Health access in system settings")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await expectBodyValues(page, ["", "", ""]);
});

for (const [health, message, values] of [
  ["samples", "Heart rate and calories imported.", ["142", "104", "138"]],
  ["partial", "Health has no heart rate for this time.", ["142", "", ""]],
  ["outOfRange", "Health reported a max of 254 bpm.", ["142", "133", ""]],
  ["empty", "No health data for this time", ["", "", ""]],
  ["undisclosed", "for this time Allow Health access in system settings", ["", "", ""]],
  ["unavailable", "Health isn’t available on this phone.", ["", "", ""]],
  ["failed", "Health couldn’t be read.", ["", "", ""]],
] as const) {
  test(`an import in health mode ${health} explains what it filled`, async ({ page }) => {
    await importFromHealth(page, health);
    await expect(page.getByText(message)).toBeVisible();
    await expectBodyValues(page, values);
  });
}

test("a slow import shows a spinner until the values arrive", async ({ page }) => {
  await importFromHealth(page, "slow");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(SLOW_READ_DELAY_MS);
  await expectBodyValues(page, ["142", "104", "138"]);
});

test("a non-member's import runs after the purchase", async ({ page }) => {
  await openPreview(page, "/record/new?data=empty");
  await pressControl(page, "Import from Health");
  await pressControl(page, /^Buy/);
  await expectBodyValues(page, ["142", "104", "138"]);
});
