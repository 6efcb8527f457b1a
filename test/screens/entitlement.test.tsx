import { act, screen } from "expo-router/testing-library";

import {
  ACTIVE_BANNER,
  buySelectedOffer,
  createUnsettledPromise,
  expectButton,
  LAPSED_BANNER,
  openMembership,
  returnToForeground,
} from "../support/membership";
import {
  advanceTime,
  launchApp,
  prepareServices,
  pressControl,
  renderApp,
  restartApp,
} from "../support/renderApp";

describe("the entitlement check", () => {
  test("finds a purchase at launch that the diary has not cached", async () => {
    const services = await prepareServices();
    services.billing.setMembership("active");
    await launchApp(services, "/settings");
    expectButton(ACTIVE_BANNER);
  });

  test("shows the cached membership while the store does not answer", async () => {
    const services = await prepareServices({ membership: "active" });
    jest.spyOn(services.billing, "getEntitlement").mockImplementation(createUnsettledPromise);
    await launchApp(services, "/settings");
    expectButton(ACTIVE_BANNER);
  });

  test("ends access when the store reports a refund", async () => {
    const { billing } = await renderApp({ url: "/settings", membership: "active" });
    billing.setMembership("lapsed");
    act(() => billing.notifyListeners());
    await advanceTime();
    expectButton(LAPSED_BANNER);
  });

  test.each([
    ["keeps access before the expiry", "2027-02-23T23:00", ACTIVE_BANNER],
    ["ends access after the expiry", "2027-02-23T23:30", LAPSED_BANNER],
  ])("%s while the store is unreachable", async (_title, now, banner) => {
    const services = await renderApp({
      url: "/settings",
      membership: "active",
      billing: "offline",
    });
    jest.setSystemTime(new Date(now));
    await returnToForeground(services);
    expectButton(banner);
  });
});

describe("a lapsed membership", () => {
  test("is explained on the Membership screen after a restart", async () => {
    const services = await renderApp({ membership: "lapsed" });
    await restartApp(services, "/membership");
    expect(screen.getByText(/^Your membership has ended/)).toBeOnTheScreen();
  });

  test("falls back to Rose on foreground", async () => {
    const settings = { theme: "plum" } as const;
    const services = await renderApp({ url: "/settings", membership: "active", settings });
    expectButton("Theme, Plum");
    services.billing.setMembership("lapsed");
    await returnToForeground(services);
    expectButton("Theme, Rose");
  });

  test("gets its theme back on renewal", async () => {
    await openMembership({ membership: "lapsed", settings: { theme: "plum" } });
    await buySelectedOffer();
    expectButton("Theme, Plum");
  });
});

describe("a locked theme", () => {
  test("is applied after the purchase that it led to", async () => {
    await renderApp({ url: "/theme" });
    await pressControl(/^Ocean/, "radio");
    await buySelectedOffer();
    expect(screen.getByRole("radio", { name: "Ocean" })).toBeChecked();
  });

  test("is not applied when the Membership screen is closed", async () => {
    await renderApp({ url: "/theme" });
    await pressControl(/^Ocean/, "radio");
    await pressControl("Close");
    expect(screen.queryByText(/^Ocean comes back/)).toBeNull();
    expect(screen.getByRole("radio", { name: "Rose" })).toBeChecked();
  });
});
