import { expect, type Page, test } from "@playwright/test";

import { openPreview, pressControl, typeText } from "./support/preview";

async function addPartner(page: Page, name: string): Promise<void> {
  await pressControl(page, "Add partner");
  await typeText(page, "Name", name);
  await pressControl(page, "Save");
}

test("acceptance check 3: adding “a” beside the partner “A” shows a duplicate error", async ({
  page,
}) => {
  await openPreview(page, "/settings?data=empty");
  await pressControl(page, "Lists");
  await addPartner(page, "A");
  await expect(page.getByRole("button", { name: "A, 0 records" })).toBeVisible();
  await addPartner(page, "a");
  await expect(page.getByRole("alert")).toContainText("“A” is already in this list.");
});

test("acceptance check 4: deleting a used partner offers Archive, which hides it from the picker only", async ({
  page,
}) => {
  await openPreview(page, "/settings?data=empty");
  await pressControl(page, "Lists");
  await addPartner(page, "Alex");
  await pressControl(page, "Back");
  for (let recordIndex = 0; recordIndex < 2; recordIndex += 1) {
    await pressControl(page, "Add record");
    await page.getByRole("checkbox", { name: "Alex" }).check();
    await pressControl(page, "Save");
  }

  await pressControl(page, "Lists");
  await pressControl(page, "Alex, 2 records");
  await pressControl(page, "Delete");
  await expect(page.getByRole("heading", { name: "“Alex” is on 2 records" })).toBeVisible();
  await pressControl(page, "Archive");
  await expect(page.getByRole("button", { name: "Unarchive Alex" })).toBeVisible();

  await pressControl(page, "Back");
  await pressControl(page, "History", "tab");
  await expect(
    page.getByTestId("historyList").getByRole("button", { name: /^Alex, / }),
  ).toHaveCount(2);

  await pressControl(page, "Add record");
  await pressControl(page, "Add partner");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeVisible();
  await expect(page.getByRole("checkbox", { name: /Alex/ })).toHaveCount(0);
});

test("dismissing the sheet with a typed name asks first and keeps the name", async ({ page }) => {
  await openPreview(page, "/lists?data=empty");
  await pressControl(page, "Add partner");
  await typeText(page, "Name", "Robin");
  await page.mouse.click(195, 200);
  await pressControl(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Robin");
  await pressControl(page, "Save");
  await expect(page.getByRole("button", { name: "Robin, 0 records" })).toBeVisible();
});
