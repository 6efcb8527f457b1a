import { expect, type Page, test } from "@playwright/test";

import { openPreview, pressControl, typeText } from "./support/preview";

/** Creates the number field "Sleep" and a record of today with the value 7.5. */
async function createRecordWithValue(page: Page): Promise<void> {
  await openPreview(page, "/custom-fields?data=empty&membership=active");
  await pressControl(page, "Add field");
  await typeText(page, "Name", "Sleep");
  await pressControl(page, "Number", "radio");
  await pressControl(page, "Save");
  await page.getByRole("button", { name: "Sleep, Number · 0 records" }).waitFor();
  await page.goto("/record/new");
  await typeText(page, "Sleep", "7.5");
  await pressControl(page, "Save");
  await page.getByRole("button", { name: /30 min/ }).waitFor();
}

test("a lapsed member edits an existing value", async ({ page }) => {
  await createRecordWithValue(page);
  await page.goto("/?membership=lapsed");
  await pressControl(page, /30 min/);
  await pressControl(page, "Edit");
  await pressControl(page, "Plus or minus: Sleep");
  await pressControl(page, "Save");
  await expect(page.getByText("-7.5", { exact: true })).toBeVisible();
});

test("a lapsed member deletes a field after seeing its record count", async ({ page }) => {
  await createRecordWithValue(page);
  await page.goto("/custom-fields?membership=lapsed");
  await pressControl(page, /^Sleep/);
  await pressControl(page, "Delete field");
  await expect(page.getByText("1 record will lose its value in this field.")).toBeVisible();
  await pressControl(page, "Delete");
  await expect(page.getByRole("heading", { name: "Record whatever matters to you" })).toBeVisible();
});
