import { act, fireEvent, screen } from "expo-router/testing-library";

import { APPROVAL_DELAY_MS, PURCHASE_DELAY_MS } from "../../dev/fakes/billing";
import { waitForDelay } from "../../dev/fakes/delay";
import { getCachedEntitlement } from "../../src/db/repositories/entitlement";
import { renderUnlockedApp } from "../support/lock";
import {
  ACTIVE_BANNER,
  buySelectedOffer,
  createUnsettledPromise,
  expectButton,
  NON_MEMBER_BANNER,
  openMembership,
  returnToForeground,
} from "../support/membership";
import {
  advanceTime,
  getAppDatabase,
  launchApp,
  prepareServices,
  pressControl,
  renderApp,
  restartApp,
} from "../support/renderApp";

const TIMEOUT_MESSAGE = "The store is taking too long to answer. Please try again.";

describe("offers", () => {
  test("lists three offers with the store's prices", async () => {
    await openMembership();
    expect(screen.getAllByRole("radio").map((radio) => radio.props.accessibilityLabel)).toEqual([
      "Yearly, $19.99, Renews every year",
      "Monthly, $2.99, Renews every month",
      "One-time, $49.99, Pay once, no renewal",
    ]);
  });

  test("states the renewal terms of the selected offer", async () => {
    await openMembership();
    await pressControl(/^Monthly/, "radio");
    expect(screen.getByText(/^Renews at \$2\.99 a month until you cancel/)).toBeOnTheScreen();
  });

  test.each([
    ["Terms", /Monthly and yearly memberships are charged/],
    ["Privacy", /Apple or Google handles payment/],
  ])("opens %s", async (name, text) => {
    await openMembership();
    await pressControl(name);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("stops loading the offers after 10 s", async () => {
    const services = await prepareServices();
    jest.spyOn(services.billing, "getOffers").mockImplementation(createUnsettledPromise);
    await launchApp(services, "/membership");
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(screen.getByText("Prices couldn’t be loaded")).toBeOnTheScreen();
  });

  test("loads unavailable offers on Retry", async () => {
    const { billing } = await openMembership({ billing: "offline" });
    billing.setMode("ok");
    await pressControl("Retry");
    expectButton("Buy yearly · $19.99");
  });
});

describe("buying", () => {
  test.each([
    [/^Yearly/, "linen.membership.yearly"],
    [/^Monthly/, "linen.membership.monthly"],
    [/^One-time/, "linen.membership.lifetime"],
  ])("caches the purchase of %s and returns to the caller", async (name, productId) => {
    const services = await openMembership();
    await pressControl(name, "radio");
    await buySelectedOffer();
    expectButton(ACTIVE_BANNER);
    expect(await getCachedEntitlement(getAppDatabase(services))).toMatchObject({ productId });
  });

  test.each([
    ["cancelled", "Purchase cancelled. You weren’t charged."],
    ["unreachable", "The store can’t be reached. Check your connection and try again."],
    ["failed", "The store couldn’t complete the purchase. Nothing has changed."],
    ["pending", /^Your purchase is waiting for approval or payment/],
  ] as const)("explains the result %s and grants nothing", async (billing, message) => {
    await openMembership({ billing });
    await buySelectedOffer();
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl("Close");
    expectButton(NON_MEMBER_BANNER);
  });

  test("grants a pending purchase when the store approves it", async () => {
    await openMembership({ billing: "pending" });
    await buySelectedOffer();
    await advanceTime(APPROVAL_DELAY_MS);
    expectButton(ACTIVE_BANNER);
  });

  test("starts one purchase for a double tap", async () => {
    const { billing } = await openMembership();
    const buy = jest.spyOn(billing, "buy");
    const button = screen.getByRole("button", { name: /^Buy/ });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(PURCHASE_DELAY_MS);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  test("shows a spinner for a slow store, then a retry message at 10 s", async () => {
    await openMembership({ billing: "slow" });
    await pressControl(/^Buy/);
    await advanceTime(9900);
    expect(screen.getByRole("button", { name: /^Buy/ })).toBeBusy();
    await advanceTime(100);
    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  test("buys on a retry after the timeout", async () => {
    const { billing } = await openMembership({ billing: "slow" });
    await pressControl(/^Buy/);
    await advanceTime(10_000);
    billing.setMode("ok");
    await buySelectedOffer();
    expectButton(ACTIVE_BANNER);
  });

  test("ignores the late failure of an attempt that was retried", async () => {
    const { billing } = await openMembership({ billing: "slow" });
    await pressControl(/^Buy/);
    await advanceTime(10_000);
    billing.setMode("cancelled");
    await buySelectedOffer();
    await advanceTime(60_000);
    expect(screen.getByText(/^Purchase cancelled/)).toBeOnTheScreen();
  });

  test("has no timeout while the purchase sheet is open", async () => {
    const { billing } = await openMembership();
    jest.spyOn(billing, "buy").mockImplementation((_productId, onPurchaseSheetShown) => {
      onPurchaseSheetShown();
      return createUnsettledPromise();
    });
    await pressControl(/^Buy/);
    await advanceTime(30_000);
    expect(screen.getByRole("button", { name: /^Buy/ })).toBeBusy();
  });

  test("accepts a success that arrives after the timeout and after closing", async () => {
    const { billing } = await openMembership();
    jest.spyOn(billing, "buy").mockImplementation(async () => {
      await waitForDelay(15_000);
      return { status: "purchased", entitlement: billing.setMembership("active") };
    });
    await pressControl(/^Buy/);
    await advanceTime(10_000);
    await pressControl("Close");
    await advanceTime(5000);
    expectButton(ACTIVE_BANNER);
  });
});

describe("restoring", () => {
  test("grants what the store account owns", async () => {
    const { billing } = await openMembership();
    billing.setMembership("active");
    await pressControl("Restore purchases");
    expectButton(ACTIVE_BANNER);
  });

  test.each([
    ["ok", "This store account has no active membership to restore."],
    ["unreachable", "Your purchases couldn’t be checked. Nothing has changed. Please try again."],
  ] as const)("explains why nothing was restored in billing mode %s", async (billing, message) => {
    await openMembership({ billing });
    await pressControl("Restore purchases");
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test.each([
  ["buy", /^Buy/],
  ["restore", /^Restore/],
] as const)("the app stays unlocked while %s shows a store dialog", async (method, name) => {
  const services = await renderUnlockedApp({
    url: "/membership",
    settings: { lockAfterSeconds: 0 },
  });
  jest.spyOn(services.billing, method).mockImplementation(createUnsettledPromise);
  await pressControl(name);
  await returnToForeground(services);
  expect(screen.getByRole("button", { name })).toBeBusy();
});

describe("an active membership", () => {
  test("outlives Delete all data", async () => {
    const services = await renderApp({ url: "/settings", membership: "active" });
    await pressControl("Delete all data");
    await pressControl("Continue");
    await pressControl(/^I understand/, "checkbox");
    await pressControl("Delete everything");
    await pressControl("I am 18 or older", "checkbox");
    await pressControl("Continue");
    await pressControl("Skip");
    await restartApp(services, "/settings");
    expectButton(ACTIVE_BANNER);
  });

  test("opens the store's subscription management", async () => {
    const { billing } = await openMembership({ membership: "active" });
    const openManagement = jest.spyOn(billing, "openSubscriptionManagement");
    await pressControl("Manage subscription");
    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  test("says so when the store does not open", async () => {
    const { billing } = await openMembership({ membership: "active" });
    jest.spyOn(billing, "openSubscriptionManagement").mockRejectedValue(new Error("No handler"));
    await pressControl("Manage subscription");
    expect(screen.getByRole("alert")).toHaveTextContent(/The store couldn’t be opened/);
  });

  test("changes to another plan", async () => {
    await openMembership({ membership: "active" });
    await pressControl("Change plan");
    expect(screen.queryByRole("radio", { name: /^Monthly/ })).toBeNull();
    await buySelectedOffer();
    expect(screen.getByRole("heading", { name: "You’re a member" })).toBeOnTheScreen();
    expect(screen.getByText("Yearly")).toBeOnTheScreen();
  });
});
