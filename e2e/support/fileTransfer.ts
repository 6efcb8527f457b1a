import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { pressControl } from "./preview";

export interface TestFile {
  name: string;
  buffer: Buffer;
}

export function readFixture(directory: "import" | "version1", name: string): TestFile {
  return { name, buffer: readFileSync(join(__dirname, "../../test/fixtures", directory, name)) };
}

/** Presses the button named `buttonName` and gives `file` to the file chooser that opens. */
export async function chooseFile(page: Page, buttonName: string, file: TestFile): Promise<void> {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressControl(page, buttonName);
  await (await chooserPromise).setFiles({ ...file, mimeType: "application/octet-stream" });
}

/** Presses the button named `buttonName` and returns the file that it shares. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<TestFile> {
  const downloadPromise = page.waitForEvent("download");
  await pressControl(page, buttonName);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

/** A password input has no `textbox` role. */
export async function typePassword(page: Page, label: string, password: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(password);
}
