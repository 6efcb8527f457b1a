import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n/translation";
import { pressControl, typeText } from "../support/preview";
import type { Scene } from "../support/scene";

function showPlaces(page: Page, t: Translate): Promise<void> {
  return pressControl(page, t("common.listName.place"), "tab");
}

/** A scene that continues from the form of the sample's place "Bedroom". */
function createFormScene(name: string, prepare?: Scene["prepare"]): Scene {
  return {
    name,
    url: "/lists?data=sample",
    async prepare(page, t) {
      await showPlaces(page, t);
      await pressControl(page, /^Bedroom, /);
      await prepare?.(page, t);
    },
  };
}

export const scenes: Scene[] = [
  { name: "lists-places", url: "/lists?data=sample", prepare: showPlaces },
  { name: "lists-empty", url: "/lists?data=empty" },
  {
    name: "lists-add",
    url: "/lists?data=empty",
    prepare: (page, t) => pressControl(page, t("lists.addFirst")),
  },
  createFormScene("lists-edit"),
  createFormScene("lists-rename", (page, t) => typeText(page, t("common.itemName.label"), "Home")),
  createFormScene("lists-duplicate-name", async (page, t) => {
    await typeText(page, t("common.itemName.label"), "hotel");
    await pressControl(page, t("common.save"));
  }),
  createFormScene("lists-archived-name", (page, t) =>
    typeText(page, t("common.itemName.label"), "old apartment"),
  ),
  createFormScene("lists-invalid-emoji", async (page, t) => {
    await pressControl(page, t("lists.otherEmoji"));
    await typeText(page, t("lists.emojiField"), "bed");
  }),
  createFormScene("lists-discard", async (page, t) => {
    await typeText(page, t("common.itemName.label"), "Home");
    await page
      .getByRole("button", { name: t("common.close"), exact: true })
      .last()
      .click();
  }),
  createFormScene("lists-delete-used", (page, t) => pressControl(page, t("common.delete"))),
  {
    name: "lists-delete-unused",
    url: "/lists?data=empty",
    async prepare(page, t) {
      await pressControl(page, t("lists.addFirst"));
      await typeText(page, t("common.itemName.label"), "Robin");
      await pressControl(page, t("common.save"));
      await pressControl(page, /^Robin, /);
      await pressControl(page, t("common.delete"));
    },
  },
];
