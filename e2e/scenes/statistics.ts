import type { Page } from "@playwright/test";

import type { PeriodKind } from "../../src/domain/period";
import type { MessageKey, Translate } from "../../src/i18n/translation";
import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const MEMBER_URL = "/statistics?data=sample&membership=active";
const NON_MEMBER_URL = "/statistics?data=sample";
const QUERY_TIMEOUT_MS = 1000;

function selectKind(page: Page, t: Translate, kind: PeriodKind): Promise<void> {
  return pressControl(page, t(`statistics.period.kind.${kind}`), "tab");
}

/** Shows the last full year, scrolled to the card with the title `titleKey`. */
function createYearScene(name: string, titleKey: MessageKey): Scene {
  return {
    name: `statistics-year-${name}`,
    url: MEMBER_URL,
    async prepare(page, t) {
      await selectKind(page, t, "year");
      await pressControl(page, t("statistics.period.previous.year"));
      // The previous period stays on screen until the query resolves.
      await page.waitForTimeout(QUERY_TIMEOUT_MS);
      await page
        .getByRole("heading", { name: t(titleKey), exact: true })
        .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
    },
  };
}

export const scenes: Scene[] = [
  { name: "statistics-empty", url: "/statistics?data=empty&membership=active" },
  { name: "statistics-week", url: NON_MEMBER_URL },
  {
    name: "statistics-month-selected-point",
    url: MEMBER_URL,
    async prepare(page, t) {
      await selectKind(page, t, "month");
      await page.getByRole("img", { name: t("statistics.weekdays.description") }).waitFor();
      await page.getByRole("img", { name: t("statistics.trend.title") }).click();
    },
  },
  createYearScene("trend", "statistics.trend.title"),
  createYearScene("shares", "statistics.shares.protection"),
  createYearScene("top-items", "statistics.topItems.place"),
  createYearScene("patterns", "statistics.duration.title"),
  {
    name: "statistics-all-large",
    url: "/statistics?data=large&membership=active",
    async prepare(page, t) {
      await selectKind(page, t, "all");
      await page.getByText(t("statistics.trend.unit.year")).waitFor();
    },
  },
  {
    name: "statistics-prompt-year",
    url: NON_MEMBER_URL,
    prepare: (page, t) =>
      pressControl(
        page,
        t("common.membersOnly", { name: t("statistics.period.kind.year") }),
        "tab",
      ),
  },
  {
    name: "statistics-prompt-earlier-week",
    url: NON_MEMBER_URL,
    prepare: (page, t) => pressControl(page, t("statistics.period.previous.week")),
  },
];
