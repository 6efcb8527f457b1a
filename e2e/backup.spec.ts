import { expect, type Page, test } from "@playwright/test";

import { chooseFile, downloadFile, readFixture, typePassword } from "./support/fileTransfer";
import { openPreview, pressControl } from "./support/preview";

async function exportDiary(page: Page): Promise<unknown> {
  const { buffer } = await downloadFile(page, "Export as JSON");
  const { exportedAt: _exportedAt, ...diary } = JSON.parse(buffer.toString());
  return diary;
}

test("a backup restores the same diary into an empty app", async ({ page }) => {
  await openPreview(page, "/data?data=sample");
  const expectedDiary = await exportDiary(page);
  await pressControl(page, "Back up with a password");
  await typePassword(page, "Password", "long enough");
  await typePassword(page, "Repeat password", "long enough");
  const backup = await downloadFile(page, "Create backup");

  await page.goto("/import?data=empty");
  await chooseFile(page, "Choose a file", backup);
  await typePassword(page, "Password", "long enough");
  await pressControl(page, "Open backup");
  await pressControl(page, "Import 320 records");
  await pressControl(page, "Go to the calendar");
  await pressControl(page, "Back up");
  expect(await exportDiary(page)).toEqual(expectedDiary);
});

test("a spreadsheet is imported after its question is answered", async ({ page }) => {
  await openPreview(page, "/import?data=empty");
  await chooseFile(page, "Choose a file", readFixture("import", "no-duration.csv"));
  await expect(page.getByRole("button", { name: "Import 2 records" })).toBeDisabled();
  await pressControl(page, "45 min", "radio");
  await pressControl(page, "Import 2 records");
  await expect(page.getByRole("heading", { name: "2 records added" })).toBeVisible();
});

test("the list of columns returns after a column is corrected", async ({ page }) => {
  await openPreview(page, "/import?data=empty");
  const file = { name: "diary.csv", buffer: Buffer.from("Date,Grade\n2025-03-04,5\n") };
  await chooseFile(page, "Choose a file", file);
  await pressControl(page, /^Columns/);
  await pressControl(page, "Grade, 5, Not imported");
  await pressControl(page, "Rating", "radio");
  await expect(page.getByRole("button", { name: "Grade, 5, Rating" })).toBeInViewport();
});

test("a large diary shows progress and finds its own CSV present", async ({ page }) => {
  await openPreview(page, "/data?data=large");
  const file = await downloadFile(page, "Export as spreadsheet, CSV");
  await pressControl(page, "Restore or import a file");
  await chooseFile(page, "Choose a file", file);
  await expect(page.getByRole("progressbar", { name: "Comparing with your diary" })).toBeVisible();
  await expect(page.getByText("This file has nothing new for your diary")).toBeVisible();
  await expect(page.getByText("10,000", { exact: true })).toBeVisible();
});
