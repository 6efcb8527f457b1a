import { expect, type Locator, type Page, test } from "@playwright/test";

import { openPreview, pressControl, typeText } from "./support/preview";

function getCards(page: Page): Locator {
  return page.getByTestId("historyList").getByRole("button");
}

/** Returns the name and offset of each card that is fully inside the window, top first. */
function getVisibleCards(page: Page): Promise<{ name: string | null; top: number }[]> {
  return getCards(page).evaluateAll((cards) =>
    cards
      .map((card) => ({ name: card.ariaLabel, top: Math.round(card.getBoundingClientRect().top) }))
      .filter(({ top }) => top > 240 && top < 640)
      .sort((first, second) => first.top - second.top),
  );
}

async function scrollList(page: Page, screenCount: number): Promise<void> {
  await getCards(page).first().waitFor();
  await page.mouse.move(195, 500);
  for (let index = 0; index < screenCount; index += 1) {
    const previousCards = await getVisibleCards(page);
    // A wheel event at the end of the list has no effect until the next page has loaded.
    await expect(async () => {
      await page.mouse.wheel(0, 600);
      await expect
        .poll(() => getVisibleCards(page), { intervals: [20], timeout: 1000 })
        .not.toEqual(previousCards);
    }).toPass({ timeout: 20_000 });
  }
  await expect.poll(() => getVisibleCards(page)).not.toEqual([]);
}

test("scrolling a large diary keeps a bounded number of rows mounted", async ({ page }) => {
  await openPreview(page, "/history?data=large");
  await expect(page.getByText("10,000", { exact: true })).toBeVisible({ timeout: 60_000 });
  for (let round = 0; round < 6; round += 1) {
    await scrollList(page, 10);
    expect(await getCards(page).count()).toBeLessThan(40);
  }
});

test("returning from a record keeps the scroll position and the filter", async ({ page }) => {
  await openPreview(page, "/history?data=sample");
  await pressControl(page, "Partner");
  await pressControl(page, /Alex/, "radio");
  await expect(page.getByRole("radio")).toHaveCount(0);
  await page.waitForTimeout(600);
  await scrollList(page, 8);
  await page.waitForTimeout(600);
  const cardsBefore = await getVisibleCards(page);

  await page.mouse.click(195, (cardsBefore[0]?.top ?? 0) + 20);
  await pressControl(page, "Back");
  await expect(page.getByRole("button", { name: "Remove filter: Alex" })).toBeVisible();
  await expect.poll(() => getVisibleCards(page)).toEqual(cardsBefore);
});

test("a write in another tab keeps the scroll position", async ({ page }) => {
  await openPreview(page, "/history?data=sample");
  await scrollList(page, 8);
  await page.waitForTimeout(600);
  const cardsBefore = await getVisibleCards(page);

  await pressControl(page, "Settings", "tab");
  await pressControl(page, "Lists");
  await pressControl(page, "Add partner");
  await typeText(page, "Name", "Robin");
  await pressControl(page, "Save");
  await pressControl(page, "Back");
  await pressControl(page, "History", "tab");
  await expect.poll(() => getVisibleCards(page)).toEqual(cardsBefore);
});

test("a new search starts at the top of the list", async ({ page }) => {
  await openPreview(page, "/history?data=sample");
  await scrollList(page, 8);
  await typeText(page, "Search", "e");
  await expect(page.getByRole("heading", { name: "Today" })).toBeInViewport();
});

test("search takes %, _ and one Chinese character literally", async ({ page }) => {
  await openPreview(page, "/history?data=empty");
  for (const notes of ["100% yes", "a_b", "我爱你"]) {
    await pressControl(page, "Add record");
    await typeText(page, "Notes", notes);
    await pressControl(page, "Save");
  }
  for (const character of ["%", "_", "爱"]) {
    await typeText(page, "Search", character);
    await expect(page.getByTestId("searchMatch")).toHaveText([character]);
    await expect(getCards(page)).toHaveCount(1);
  }
});

test("searching emile highlights Émile", async ({ page }) => {
  await openPreview(page, "/history?data=sample");
  await page.getByRole("textbox", { name: "Search" }).pressSequentially("emile");
  await expect(page.getByTestId("searchMatch").first()).toHaveText("Émile");
});
