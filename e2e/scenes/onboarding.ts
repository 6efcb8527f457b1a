import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

export const scenes: Scene[] = [
  { name: "onboarding-age-gate", url: "/" },
  {
    name: "onboarding-disclaimer",
    url: "/",
    prepare: (page, t) => pressControl(page, t("onboarding.readDisclaimer")),
  },
];
