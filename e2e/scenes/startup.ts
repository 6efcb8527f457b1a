import { pressControl } from "../support/preview";
import type { Scene } from "../support/scene";

const unreadableDatabase: Omit<Scene, "name"> = {
  url: "/",
  // A file without its key.
  async beforeLoad(page) {
    await page.addInitScript(() => localStorage.setItem("linen.hasDatabase", "true"));
  },
};

export const scenes: Scene[] = [
  {
    name: "startup-failed",
    url: "/",
    async beforeLoad(page) {
      await page.addInitScript(() => Reflect.deleteProperty(globalThis, "Worker"));
    },
  },
  { ...unreadableDatabase, name: "startup-unreadable" },
  {
    ...unreadableDatabase,
    name: "startup-erase",
    prepare: (page, t) => pressControl(page, t("startup.erase")),
  },
  { name: "startup-unknown-link", url: "/missing?data=empty" },
];
