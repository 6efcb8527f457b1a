import type { Page } from "@playwright/test";

/**
 * Approximates a phone's 200% text size, which a browser does not apply to pixel sizes. As in the
 * app, headlines grow less, and icons, charts, decorations and the tab bar do not grow.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const textElements = document.querySelectorAll<HTMLElement>("[dir=auto]");
    const measurements = [...textElements]
      .filter((element) => !element.closest("[aria-hidden=true], [data-testid=tabBar]"))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = fontSize >= 30 ? 1.3 : 2;
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}
