import type { AppLifecycle } from "../../src/services/appLifecycle";
import { createFakeAppLifecycle } from "../fakes/appLifecycle";

/** Follows page visibility, passing through `inactive` as iOS does. */
export function createBrowserAppLifecycle(): AppLifecycle {
  const lifecycle = createFakeAppLifecycle();
  document.addEventListener("visibilitychange", () => {
    lifecycle.setState("inactive");
    lifecycle.setState(document.visibilityState === "visible" ? "active" : "background");
  });
  return { ...lifecycle, reloadApp: async () => location.reload() };
}
