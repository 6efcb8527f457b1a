import { expect, type Page, test } from "@playwright/test";

import { openPreview, pressControl, typeText } from "./support/preview";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

test("acceptance check 1: Continue stays disabled until the age box is ticked", async ({
  page,
}) => {
  await openPreview(page, "/");
  await expect(getButton(page, "Continue")).toBeDisabled();
  await pressControl(page, "I am 18 or older", "checkbox");
  await expect(getButton(page, "Continue")).toBeEnabled();
});

test("acceptance check 2: a duration of 0 is refused, and 30 gives the day one dot", async ({
  page,
}) => {
  await openPreview(page, "/?data=empty");
  await pressControl(page, "Add record");
  await typeText(page, "Duration", "0");
  await pressControl(page, "Save");
  await expect(page.getByRole("alert")).toContainText("Enter whole minutes from 1 to 1,440.");

  await typeText(page, "Duration", "30");
  await pressControl(page, "Save");
  await expect(
    getButton(page, "Saturday, January 23, 1 record").getByTestId("recordDot"),
  ).toHaveCount(1);
});

test("a newcomer's first record is still there after a reload", async ({ page }) => {
  await openPreview(page, "/");
  await pressControl(page, "I am 18 or older", "checkbox");
  await pressControl(page, "Continue");
  await pressControl(page, "Skip");
  await pressControl(page, "Add record");
  await pressControl(page, "Save");
  await getButton(page, "Saturday, January 23, 1 record").waitFor();
  await page.reload();
  await expect(getButton(page, "Saturday, January 23, 1 record")).toBeVisible();
});

test("a double click on Save stores one record", async ({ page }) => {
  await openPreview(page, "/record/new?data=empty");
  await getButton(page, "Save").dblclick();
  await getButton(page, "Save").waitFor({ state: "hidden" });
  await page.goto("/");
  await expect(getButton(page, "Saturday, January 23, 1 record")).toBeVisible();
});

test("a draft returns after a reload", async ({ page }) => {
  await openPreview(page, "/record/new?data=empty");
  await typeText(page, "Notes", "Keep me");
  await page.waitForTimeout(2000);
  await page.goto("/");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Keep me");
});

test("the editor scrolls to an error that is out of view", async ({ page }) => {
  await openPreview(page, "/record/new?data=sample");
  await typeText(page, "Calories", "9000");
  await pressControl(page, "Now", "radio");
  await pressControl(page, "Save");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("dragging the month grid to the right shows the previous month", async ({ page }) => {
  await openPreview(page, "/?data=empty");
  await getButton(page, "Monday, January 11").hover();
  await page.mouse.down();
  await page.mouse.move(300, 270, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "December", exact: true })).toBeVisible();
});

test("a theme change recolors the calendar and keeps its month", async ({ page }) => {
  await openPreview(page, "/?data=empty");
  await pressControl(page, "Previous month");
  await pressControl(page, "Settings", "tab");
  await pressControl(page, /^Theme/);
  await pressControl(page, "Graphite", "radio");
  await pressControl(page, "Dark", "radio");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  await expect(getButton(page, "Tuesday, December 1")).toHaveCSS(
    "border-top-color",
    "rgb(243, 243, 245)",
  );
});

test("a second tab shows the startup error, not an empty diary", async ({ page, context }) => {
  await openPreview(page, "/?data=empty");
  await page.getByText("No records yet").waitFor();
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Linen couldn’t open")).toBeVisible();
});

test.describe("in Chicago", () => {
  test.use({ timezoneId: "America/Chicago" });

  test("saves on the tapped day", async ({ page }) => {
    await openPreview(page, "/?data=empty");
    await pressControl(page, "Sunday, January 10");
    await pressControl(page, "Add record");
    await pressControl(page, "Save");
    await expect(getButton(page, "Sunday, January 10, 1 record")).toBeVisible();
  });
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the panel switches the data of the framed app", async ({ page }) => {
    await openPreview(page, "/");
    await pressControl(page, "empty", "radio");
    await expect(page.frameLocator("iframe").getByText("No records yet")).toBeVisible();
  });
});

test("focus moves through the editor from top to bottom", async ({ page }) => {
  await openPreview(page, "/record/new?data=empty");
  await getButton(page, "Save").waitFor();
  await getButton(page, "Close").focus();
  const focusedNames = [];
  for (let index = 0; index < 6; index += 1) {
    await page.keyboard.press("Tab");
    focusedNames.push(await page.locator(":focus").getAttribute("aria-label"));
  }
  expect(focusedNames).toEqual([
    "Date, Today",
    expect.stringMatching(/^Time, /),
    "Now",
    "Ended now",
    "Last night",
    "Duration",
  ]);
});
