import { expect, type Page, test } from "@playwright/test";

import { APPROVAL_DELAY_MS } from "../dev/fakes/billing";
import { openPreview, pressControl } from "./support/preview";

const ACTIVE_BANNER = { name: /^Linen membership, Active/ };

async function openMembership(page: Page, query = ""): Promise<void> {
  await openPreview(page, `/settings?data=empty&${query}`);
  await pressControl(page, /^Linen membership/);
}

test("a purchase returns to the caller and outlives a reload", async ({ page }) => {
  await openMembership(page);
  await pressControl(page, /^Monthly/, "radio");
  await pressControl(page, "Buy monthly · $2.99");
  await expect(page).toHaveURL(/\/settings/);
  await page.reload();
  await pressControl(page, ACTIVE_BANNER.name);
  await expect(page.getByRole("button", { name: "Manage subscription" })).toBeVisible();
});

for (const [billing, message] of [
  ["cancelled", "Purchase cancelled. You weren’t charged."],
  ["unreachable", "The store can’t be reached."],
  ["failed", "The store couldn’t complete the purchase."],
] as const) {
  test(`a purchase that ends as ${billing} is explained and grants nothing`, async ({ page }) => {
    await openMembership(page, `billing=${billing}`);
    await pressControl(page, /^Buy/);
    await expect(page.getByText(message)).toBeVisible();
    await pressControl(page, "Close");
    await expect(page.getByText("All statistics, themes and more")).toBeVisible();
  });
}

test("a slow store shows a spinner, then a retry message", async ({ page }) => {
  await openMembership(page, "billing=slow");
  await pressControl(page, /^Buy/);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole("alert")).toContainText("The store is taking too long to answer.");
  await expect(page.getByRole("button", { name: /^Buy/ })).toBeEnabled();
});

test("a pending purchase is granted when the store approves it", async ({ page }) => {
  await openMembership(page, "billing=pending");
  await pressControl(page, /^Buy/);
  await expect(page.getByText("Your purchase is waiting for approval or payment.")).toBeVisible();
  await page.clock.fastForward(APPROVAL_DELAY_MS);
  await expect(page.getByRole("button", ACTIVE_BANNER)).toBeVisible();
});

test("unavailable offers show Retry instead of Buy", async ({ page }) => {
  await openMembership(page, "billing=offline");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Buy/ })).toHaveCount(0);
});

for (const [billing, message] of [
  ["ok", "This store account has no active membership to restore."],
  ["unreachable", "Your purchases couldn’t be checked."],
] as const) {
  test(`Restore explains why nothing was restored in billing mode ${billing}`, async ({ page }) => {
    await openMembership(page, `billing=${billing}`);
    await pressControl(page, "Restore purchases");
    await expect(page.getByText(message)).toBeVisible();
  });
}

test("a lapsed member's theme falls back to Rose and returns on renewal", async ({ page }) => {
  await openPreview(page, "/theme?data=empty&membership=active");
  await pressControl(page, "Plum", "radio");
  await expect(page.getByRole("radio", { name: "Plum" })).toBeChecked();
  await page.goto("/settings?membership=lapsed");
  await expect(page.getByRole("button", { name: "Theme, Rose" })).toBeVisible();
  await pressControl(page, /^Linen membership, Ended/);
  await pressControl(page, /^Buy/);
  await expect(page.getByRole("button", { name: "Theme, Plum" })).toBeVisible();
});
