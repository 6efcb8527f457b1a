import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const url = "/?data=sample";

export const scenes: Scene[] = [
  { name: "calendar", url },
  { name: "calendar-empty", url: "/?data=empty" },
  { name: "calendar-large", url: "/?data=large" },
  {
    name: "calendar-past-month",
    url,
    prepare: (page, t) => pressControl(page, t("calendar.previousMonth")),
  },
  {
    name: "calendar-month-sheet",
    url,
    prepare: (page, t) => pressControl(page, t("calendar.chooseMonth")),
  },
  {
    name: "calendar-timer",
    url,
    async prepare(page, t) {
      await pressControl(page, t("calendar.timer.start"));
      await page.getByRole("timer").waitFor();
      await page.clock.fastForward("24:08");
    },
  },
  {
    name: "calendar-timer-discard",
    url,
    async prepare(page, t) {
      await pressControl(page, t("calendar.timer.start"));
      await pressControl(page, t("calendar.timer.discard"));
    },
  },
];
