import { type Page, test } from "@playwright/test";

import { enlargeText } from "./support/largeText";
import { loadScenes, showScene } from "./support/scene";

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_TIMEOUT_MS = 400;

const VARIANTS = [
  { language: "en", locale: "en-GB", colorSchemes: ["light", "dark"] },
  { language: "de", locale: "de-DE", colorSchemes: ["light"] },
  { language: "ja", locale: "ja-JP", colorSchemes: ["light"] },
] as const;

async function saveScreenshot(page: Page, variantName: string, sceneName: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
}

for (const { language, locale, colorSchemes } of VARIANTS) {
  test.describe(`language ${language}`, () => {
    test.use({ locale, deviceScaleFactor: 2 });
    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await showScene(page, scene, language);
        for (const size of [LARGE_PHONE, SMALL_PHONE]) {
          await page.setViewportSize(size);
          for (const colorScheme of colorSchemes) {
            await page.emulateMedia({ colorScheme });
            await saveScreenshot(page, `${language}-${colorScheme}-${size.width}`, scene.name);
          }
        }
        if (language === "en") {
          await page.setViewportSize(LARGE_PHONE);
          await page.emulateMedia({ colorScheme: "light" });
          await enlargeText(page);
          await saveScreenshot(page, "en-large-text-390", scene.name);
        }
      });
    }
  });
}
