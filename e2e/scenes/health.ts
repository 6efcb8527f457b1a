import { PARAMETER_VALUES } from "../../dev/previewParameters";
import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const importScenes = PARAMETER_VALUES.health.map((mode): Scene => ({
  name: `health-import-${mode}`,
  url: `/record/new?data=empty&membership=active&health=${mode}`,
  async prepare(page, t) {
    await pressControl(page, t("health.import"));
    await page.mouse.wheel(0, 2000);
  },
  isLoading: mode === "slow",
}));

const permissionScenes = ["samples", "denied", "undisclosed"].map((mode): Scene => ({
  name: `health-permission-${mode}`,
  url: `/health?data=empty&membership=active&health=${mode}`,
  prepare: (page, t) => pressControl(page, t("health.allow")),
}));

export const scenes: Scene[] = [
  { name: "health-non-member", url: "/health?data=empty" },
  { name: "health-unavailable", url: "/health?data=empty&health=unavailable" },
  ...permissionScenes,
  ...importScenes,
];
