import type { Page } from "@playwright/test";

import type { Translate } from "../../src/i18n";
import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const MEMBERSHIP_URL = "/membership?data=empty";

function pressBuy(page: Page, t: Translate): Promise<void> {
  return pressControl(page, t("membership.plans.yearly.buy", { price: "$19.99" }));
}

const purchaseScenes = ["cancelled", "unreachable", "failed", "pending"].map((billing): Scene => ({
  name: `membership-${billing}`,
  url: `${MEMBERSHIP_URL}&billing=${billing}`,
  prepare: pressBuy,
}));

export const scenes: Scene[] = [
  { name: "membership-offers", url: MEMBERSHIP_URL },
  { name: "membership-offers-unavailable", url: `${MEMBERSHIP_URL}&billing=offline` },
  {
    name: "membership-buying",
    url: `${MEMBERSHIP_URL}&billing=slow`,
    prepare: pressBuy,
    isLoading: true,
  },
  {
    name: "membership-timeout",
    url: `${MEMBERSHIP_URL}&billing=slow`,
    async prepare(page, t) {
      await pressBuy(page, t);
      await page.clock.fastForward(10_000);
    },
  },
  ...purchaseScenes,
  {
    name: "membership-nothing-to-restore",
    url: MEMBERSHIP_URL,
    prepare: (page, t) => pressControl(page, t("membership.restore")),
  },
  {
    name: "membership-terms",
    url: MEMBERSHIP_URL,
    prepare: (page, t) => pressControl(page, t("membership.terms")),
  },
  { name: "membership-lapsed", url: `${MEMBERSHIP_URL}&membership=lapsed` },
  { name: "membership-active", url: `${MEMBERSHIP_URL}&membership=active` },
  {
    name: "membership-change-plan",
    url: `${MEMBERSHIP_URL}&membership=active`,
    prepare: (page, t) => pressControl(page, t("membership.active.changePlan")),
  },
  {
    name: "membership-one-time",
    url: `${MEMBERSHIP_URL}&membership=active`,
    async prepare(page, t) {
      await pressControl(page, t("membership.active.changePlan"));
      await page.getByRole("radio", { name: t("membership.plans.lifetime.name") }).click();
      await pressControl(page, t("membership.plans.lifetime.buy", { price: "$49.99" }));
    },
  },
];
