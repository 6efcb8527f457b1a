import { type Page, test } from "@playwright/test";

import { enlargeText } from "./support/largeText";
import { loadScenes, showScene } from "./support/scene";

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LOCALES = { en: "en-GB", de: "de-DE", ja: "ja-JP" };
const LAYOUT_TIMEOUT_MS = 400;

async function saveScreenshot(page: Page, variantName: string, sceneName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
}

for (const language of ["en", "de", "ja"] as const) {
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    const variantName = `${language}-${viewport.width}`;
    test.describe(variantName, () => {
      test.use({ locale: LOCALES[language], viewport, deviceScaleFactor: 2 });
      for (const scene of loadScenes()) {
        test(scene.name, async ({ page }) => {
          await showScene(page, scene, language);
          await saveScreenshot(page, `${variantName}-light`, scene.name);
          if (language !== "en") return;

          await page.emulateMedia({ colorScheme: "dark" });
          await saveScreenshot(page, `${variantName}-dark`, scene.name);
          if (viewport !== LARGE_PHONE) return;

          await enlargeText(page);
          await saveScreenshot(page, `${variantName}-large-text`, scene.name);
        });
      }
    });
  }
}
