import { pressControl, typeText } from "../support/preview";
import type { Scene } from "../support/scene";

const MEMBER_URL = "/custom-fields?data=sample&membership=active";

export const scenes: Scene[] = [
  { name: "custom-fields-empty", url: "/custom-fields?data=empty" },
  { name: "custom-fields-list", url: MEMBER_URL },
  { name: "custom-fields-lapsed", url: "/custom-fields?data=sample&membership=lapsed" },
  {
    name: "custom-fields-new",
    url: MEMBER_URL,
    prepare: (page, t) => pressControl(page, t("customFields.add")),
  },
  {
    name: "custom-fields-duplicate-name",
    url: MEMBER_URL,
    async prepare(page, t) {
      await pressControl(page, /^Who initiated/);
      await typeText(page, t("common.itemName.label"), "date night");
      await pressControl(page, t("common.save"));
    },
  },
  {
    name: "custom-fields-delete",
    url: MEMBER_URL,
    async prepare(page, t) {
      await pressControl(page, /^Date night/);
      await pressControl(page, t("customFields.delete"));
    },
  },
  {
    name: "custom-fields-invalid-number",
    url: "/record/new?data=sample&membership=active",
    async prepare(page, t) {
      await typeText(page, "Hours of sleep", "7h");
      await pressControl(page, t("common.save"));
    },
  },
];
