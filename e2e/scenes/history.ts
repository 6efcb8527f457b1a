import { pressControl, typeText } from "../support/preview";
import type { Scene } from "../support/scene";

const SAMPLE_URL = "/history?data=sample";

function createSearchScene(name: string, typedText: string): Scene {
  return {
    name,
    url: SAMPLE_URL,
    prepare: (page, t) => typeText(page, t("common.search"), typedText),
  };
}

export const scenes: Scene[] = [
  { name: "history-list", url: SAMPLE_URL },
  { name: "history-empty", url: "/history?data=empty" },
  createSearchScene("history-search", "on"),
  createSearchScene("history-no-matches", "zebra"),
  ...(["partner", "place", "rating"] as const).map((category): Scene => ({
    name: `history-${category}-sheet`,
    url: SAMPLE_URL,
    prepare: (page, t) => pressControl(page, t(`history.filter.${category}`)),
  })),
  {
    name: "history-place-sheet-empty",
    url: "/records?data=empty&rating=5",
    prepare: (page, t) => pressControl(page, t("history.filter.place")),
  },
  {
    name: "history-filtered",
    url: SAMPLE_URL,
    async prepare(page, t) {
      await pressControl(page, t("history.filter.partner"));
      await pressControl(page, /Alex/, "radio");
    },
  },
  {
    name: "history-records",
    url: "/records?data=sample&protection=condom&from=2026-12-01&to=2026-12-31",
  },
];
