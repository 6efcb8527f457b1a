import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n/translation";
import { injectDatabaseFault } from "../support/databaseFaults";
import { pressControl, typeText } from "../support/preview";
import type { Scene } from "../support/scene";

const editorUrl = "/record/new?data=sample";
const emptyEditorUrl = "/record/new?data=empty";

async function openLatestRecord(page: Page): Promise<void> {
  await pressControl(page, /^Alex, /);
}

async function openEditForm(page: Page, t: Translate): Promise<void> {
  await openLatestRecord(page);
  await pressControl(page, t("common.edit"));
}

export const scenes: Scene[] = [
  {
    name: "editor",
    url: editorUrl,
    prepare: (page, t) => pressControl(page, t("common.ratingValue", { rating: 4 }), "radio"),
  },
  { name: "editor-first-record", url: emptyEditorUrl },
  {
    name: "editor-future-start",
    url: editorUrl,
    async prepare(page, t) {
      await pressControl(page, new RegExp(`^${t("editor.time")}, `));
      await page.locator("input[type=time]").fill("23:55");
    },
  },
  {
    name: "editor-errors",
    url: "/?data=sample&membership=active",
    async prepare(page, t) {
      await openEditForm(page, t);
      await typeText(page, t("record.hrAvg"), "118");
      await typeText(page, t("record.hrMax"), "96");
      await pressControl(page, t("common.save"));
    },
  },
  {
    name: "editor-save-failed",
    url: emptyEditorUrl,
    beforeLoad: (page) => injectDatabaseFault(page, "failedWrites"),
    prepare: (page, t) => pressControl(page, t("common.save")),
  },
  {
    name: "editor-picker",
    url: editorUrl,
    prepare: (page, t) => pressControl(page, new RegExp(`^${t("common.listName.pose")}, `)),
  },
  {
    name: "editor-picker-suggestions",
    url: emptyEditorUrl,
    prepare: (page, t) => pressControl(page, t("common.addItem.place")),
  },
  {
    name: "editor-picker-duplicate",
    url: editorUrl,
    async prepare(page, t) {
      await pressControl(page, t("common.addItem.partner"));
      await typeText(page, t("common.itemName.label"), "alex");
      await page.keyboard.press("Enter");
    },
  },
  {
    name: "editor-discard",
    url: emptyEditorUrl,
    async prepare(page, t) {
      await typeText(page, t("editor.notes"), "Rain all morning.");
      await pressControl(page, t("common.close"));
    },
  },
  { name: "detail", url: "/?data=sample", prepare: openLatestRecord },
  {
    name: "detail-delete",
    url: "/?data=sample",
    async prepare(page, t) {
      await openLatestRecord(page);
      await pressControl(page, t("record.delete"));
    },
  },
  { name: "detail-missing", url: "/record/missing?data=empty" },
];
