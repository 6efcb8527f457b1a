import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { loadScenes, showScene } from "./support/scene";

for (const scene of loadScenes()) {
  test(`${scene.name} has no axe violation in light or dark`, async ({ page }) => {
    await showScene(page, scene, "en");
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          (node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
        ),
      );
      expect(findings).toEqual([]);
    }
  });
}
