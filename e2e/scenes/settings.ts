import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

export const scenes: Scene[] = [
  { name: "settings", url: "/settings?data=empty" },
  {
    name: "settings-end",
    url: "/settings?data=empty&membership=active",
    async prepare(page) {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: "settings-feedback",
    url: "/settings?data=empty",
    prepare: (page, t) => pressControl(page, t("settings.feedback.title")),
  },
  { name: "settings-theme", url: "/theme?data=empty" },
  {
    name: "settings-theme-member",
    url: "/theme?data=empty&membership=active",
    prepare: (page, t) => pressControl(page, t("settings.theme.names.ocean"), "radio"),
  },
  { name: "settings-language", url: "/language?data=empty" },
  { name: "settings-disclaimer", url: "/disclaimer?data=empty" },
  { name: "settings-privacy", url: "/privacy?data=empty" },
  { name: "settings-terms", url: "/terms?data=empty" },
];
