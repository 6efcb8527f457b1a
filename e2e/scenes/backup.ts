import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n/translation";
import { injectDatabaseFault } from "../support/databaseFaults";
import {
  chooseFile,
  downloadFile,
  readFixture,
  type TestFile,
  typePassword,
} from "../support/fileTransfer";
import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const DATA_URL = "/data?data=sample";

const HAND_KEPT_FILE: TestFile = {
  name: "diary-2025.csv",
  buffer: Buffer.from(
    [
      "Date,Time,Duration,Who,Where,Protection,Stars,Comment,Mood",
      "04/01/2025,21:30,30 min,Alex,Bedroom,condom,4,First night back from the mountains.,calm",
      "11/01/2025,22:15,45 min,Robin,Cabin,condom,5,,happy",
      "02/02/2025,08:40,20 min,Alex,Bedroom,none,11,,",
      "08/02/2025,late,1h,Alex,Hotel,condom,5,,",
      "09/03/2025,23:00,25 min,Alex,Tent,pill,3,,",
    ].join("\n"),
  ),
};

function createImportScene(
  name: string,
  file: TestFile,
  prepare: (page: Page, t: Translate) => Promise<void>,
  data = "sample",
): Scene {
  return {
    name: `backup-import-${name}`,
    url: `/import?data=${data}`,
    async prepare(page, t) {
      await chooseFile(page, t("backup.import.choose"), file);
      await prepare(page, t);
    },
  };
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}

function pressRow(page: Page, label: string): Promise<void> {
  return page.getByRole("button", { name: label }).first().click();
}

export const scenes: Scene[] = [
  { name: "backup-data", url: DATA_URL },
  { name: "backup-data-empty", url: "/data?data=empty" },
  {
    name: "backup-data-shared",
    url: DATA_URL,
    async prepare(page, t) {
      await downloadFile(page, t("backup.export.json"));
      await waitForText(page, t("backup.export.shared"));
    },
  },
  {
    name: "backup-data-export-error",
    url: DATA_URL,
    beforeLoad: (page) => injectDatabaseFault(page, "failedReads"),
    async prepare(page, t) {
      await pressControl(page, t("backup.export.json"));
      await page.getByText(t("backup.export.failed")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "backup-password-mismatch",
    url: DATA_URL,
    async prepare(page, t) {
      await pressControl(page, t("backup.export.backUp"));
      await typePassword(page, t("backup.password.label"), "long enough");
      await pressControl(page, t("backup.password.create"));
    },
  },
  {
    name: "backup-reminder",
    url: "/?data=large",
    prepare: (page, t) => page.getByText(t("backup.reminder.title")).scrollIntoViewIfNeeded(),
  },
  { name: "backup-import-start", url: "/import?data=empty" },
  createImportScene("preview", HAND_KEPT_FILE, (page, t) =>
    waitForText(page, t("backup.preview.present")),
  ),
  createImportScene("missing-values", readFixture("import", "no-duration.csv"), (page, t) =>
    waitForText(page, t("backup.questions.durationMin")),
  ),
  createImportScene("unreadable-rows", HAND_KEPT_FILE, (page, t) =>
    pressRow(page, t("backup.preview.unreadable")),
  ),
  createImportScene(
    "new-items",
    readFixture("version1", "export.json"),
    (page, t) => pressRow(page, t("backup.preview.newEntries")),
    "empty",
  ),
  createImportScene("columns", HAND_KEPT_FILE, (page, t) =>
    pressRow(page, t("backup.columns.title")),
  ),
  createImportScene("column-target", HAND_KEPT_FILE, async (page, t) => {
    await pressRow(page, t("backup.columns.title"));
    await pressRow(page, "Mood, calm");
  }),
  createImportScene(
    "no-date-column",
    { name: "list.csv", buffer: Buffer.from("Partner,Notes\nAlex,Sunday\n") },
    (page, t) => waitForText(page, t("backup.columns.needsDate")),
  ),
  createImportScene("wrong-password", readFixture("version1", "backup.bin"), async (page, t) => {
    await typePassword(page, t("backup.password.label"), "not the password");
    await pressControl(page, t("backup.password.open"));
    await waitForText(page, t("backup.password.wrong"));
  }),
  createImportScene("refused", readFixture("import", "windows-1252.csv"), (page, t) =>
    waitForText(page, t("backup.fileErrors.notUtf8")),
  ),
  createImportScene("done", readFixture("import", "canonical.csv"), async (page, t) => {
    await pressControl(page, t("backup.preview.confirm", { count: 3 }));
    await waitForText(page, t("backup.import.doneMessage"));
  }),
  {
    name: "backup-import-nothing-new",
    url: DATA_URL,
    async prepare(page, t) {
      const file = await downloadFile(page, t("backup.export.json"));
      await pressControl(page, t("backup.import.open"));
      await chooseFile(page, t("backup.import.choose"), file);
      await waitForText(page, t("backup.preview.nothingNew"));
    },
  },
];
