import type { Page } from "@playwright/test";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import type { Language } from "../../src/domain/settings";
import { createTranslate, type Translate } from "../../src/i18n/translation";
import { openPreview } from "./preview";

/** One screen in one state. Screenshots and the accessibility test both visit every scene. */
export interface Scene {
  name: string;
  url: string;
  /** Runs before the page loads, for example to inject a fault. */
  beforeLoad?: (page: Page) => Promise<void>;
  /** Leads from `url` to the state. It names controls through `t`, so it runs in any language. */
  prepare?: (page: Page, t: Translate) => Promise<void>;
  /** Set when the state is a loading state, which `showScene` would otherwise wait out. */
  isLoading?: boolean;
}

/** Collects the `scenes` export of every file in `e2e/scenes`. */
export function loadScenes(): Scene[] {
  const directory = join(__dirname, "../scenes");
  return readdirSync(directory).flatMap(
    (fileName) => (require(join(directory, fileName)) as { scenes: Scene[] }).scenes,
  );
}

/** Long enough for a sheet to settle and a fade to end. */
const ANIMATION_TIMEOUT_MS = 600;

export async function showScene(page: Page, scene: Scene, language: Language): Promise<void> {
  const t = createTranslate(language, (value) => value.toLocaleString(language));
  await scene.beforeLoad?.(page);
  await openPreview(page, scene.url);
  await page.getByRole("heading").or(page.getByRole("button")).first().waitFor();
  await scene.prepare?.(page, t);
  if (!scene.isLoading) {
    await page
      .getByRole("progressbar", { name: t("common.loading") })
      .first()
      .waitFor({ state: "hidden" });
  }
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
