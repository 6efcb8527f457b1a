import { waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import type { StorePurchase } from "../../modules/store-billing";
import { createDeviceBilling } from "../../src/services/device/billing";
import { storeBillingModule as store } from "./nativeModules";
import { setPlatform } from "./platform";

jest.mock("expo", () => require("./nativeModules").expoMock);
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const MONTHLY = "linen.membership.monthly";
const YEARLY = "linen.membership.yearly";
const LIFETIME = "linen.membership.lifetime";
const NOW = "2026-01-10T12:00:00.000Z";

function createPlayPurchase(productId: string, fields: Partial<StorePurchase> = {}): StorePurchase {
  const purchaseToken = `token-${productId}`;
  return { productId, state: "purchased", purchaseToken, isAcknowledged: true, ...fields };
}

function createAppStorePurchase(productId: string, expiresAt: string): StorePurchase {
  return { productId, state: "purchased", expiresAtMs: Date.parse(expiresAt) };
}

function createStoreError(code: string): Error {
  return Object.assign(new Error("Store call failed"), { code });
}

const billing = createDeviceBilling();
const onPurchaseSheetShown = jest.fn();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  store.getPurchases.mockResolvedValue([]);
  store.loadProducts.mockResolvedValue([
    { productId: LIFETIME, price: "39,99 €" },
    { productId: MONTHLY, price: "2,99 €" },
    { productId: YEARLY, price: "17,99 €" },
  ]);
});

describe("getOffers", () => {
  it("returns the store's prices in plan order", async () => {
    expect(await billing.getOffers()).toEqual([
      { plan: "yearly", productId: YEARLY, price: "17,99 €" },
      { plan: "monthly", productId: MONTHLY, price: "2,99 €" },
      { plan: "lifetime", productId: LIFETIME, price: "39,99 €" },
    ]);
  });

  it("queries subscriptions apart from the one-time product", async () => {
    await billing.getOffers();
    expect(store.loadProducts).toHaveBeenCalledWith([YEARLY, MONTHLY], [LIFETIME]);
  });

  it("rejects when the store returns no product", async () => {
    store.loadProducts.mockResolvedValue([]);
    await expect(billing.getOffers()).rejects.toThrow("none of PRODUCT_IDS");
  });
});

describe("getEntitlement", () => {
  it("is inactive without a purchase", async () => {
    expect(await billing.getEntitlement()).toEqual({
      active: false,
      productId: null,
      expiresAt: null,
      checkedAt: NOW,
    });
  });

  it("uses the App Store's expiry time", async () => {
    store.getPurchases.mockResolvedValue([createAppStorePurchase(YEARLY, "2026-05-01T08:00:00Z")]);
    expect(await billing.getEntitlement()).toEqual({
      active: true,
      productId: YEARLY,
      expiresAt: "2026-05-01T08:00:00.000Z",
      checkedAt: NOW,
    });
  });

  it("stays active in an App Store grace period", async () => {
    store.getPurchases.mockResolvedValue([createAppStorePurchase(MONTHLY, "2026-01-08T00:00:00Z")]);
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it.each([
    [MONTHLY, "2026-02-10T12:00:00.000Z"],
    [YEARLY, "2027-01-10T12:00:00.000Z"],
    [LIFETIME, null],
  ])("sets the expiry of the Play purchase %s to %s", async (productId, expiresAt) => {
    store.getPurchases.mockResolvedValue([createPlayPurchase(productId)]);
    expect(await billing.getEntitlement()).toMatchObject({ active: true, productId, expiresAt });
  });

  it("prefers the one-time purchase to a subscription", async () => {
    store.getPurchases.mockResolvedValue([
      createPlayPurchase(YEARLY),
      createPlayPurchase(LIFETIME),
    ]);
    expect(await billing.getEntitlement()).toMatchObject({ productId: LIFETIME });
  });

  it.each([
    ["a pending purchase", createPlayPurchase(MONTHLY, { state: "pending" })],
    ["a purchase in an unspecified state", createPlayPurchase(MONTHLY, { state: "unspecified" })],
    ["an unknown product", createPlayPurchase("other.product")],
  ])("grants nothing for %s", async (_description, purchase) => {
    store.getPurchases.mockResolvedValue([purchase]);
    expect(await billing.getEntitlement()).toMatchObject({ active: false });
  });

  it("rejects when the query fails", async () => {
    store.getPurchases.mockRejectedValue(createStoreError("ERR_PLAY_2"));
    await expect(billing.getEntitlement()).rejects.toThrow("Store call failed");
  });
});

describe("acknowledgement", () => {
  it("covers only completed, unacknowledged Play purchases", async () => {
    store.getPurchases.mockResolvedValue([
      createPlayPurchase(MONTHLY, { isAcknowledged: false, purchaseToken: "new" }),
      createPlayPurchase(LIFETIME, { isAcknowledged: false, state: "pending" }),
      createPlayPurchase(YEARLY),
      createAppStorePurchase(YEARLY, "2026-05-01T08:00:00Z"),
    ]);
    await billing.getEntitlement();
    expect(store.acknowledgePurchase.mock.calls).toEqual([["new"]]);
  });

  it("follows a purchase", async () => {
    store.purchase.mockResolvedValue([
      createPlayPurchase(MONTHLY, { isAcknowledged: false, purchaseToken: "new" }),
    ]);
    await billing.buy(MONTHLY, onPurchaseSheetShown);
    expect(store.acknowledgePurchase.mock.calls).toEqual([["new"]]);
  });

  it("does not withhold the entitlement when it fails", async () => {
    store.getPurchases.mockResolvedValue([createPlayPurchase(MONTHLY, { isAcknowledged: false })]);
    store.acknowledgePurchase.mockRejectedValue(createStoreError("ERR_PLAY_12"));
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });
});

describe("buy", () => {
  it("returns the entitlement of a completed purchase", async () => {
    store.purchase.mockResolvedValue([createPlayPurchase(LIFETIME)]);
    expect(await billing.buy(LIFETIME, onPurchaseSheetShown)).toEqual({
      status: "purchased",
      entitlement: { active: true, productId: LIFETIME, expiresAt: null, checkedAt: NOW },
    });
  });

  it("returns pending for a purchase that awaits approval", async () => {
    store.purchase.mockResolvedValue([{ productId: MONTHLY, state: "pending" }]);
    expect(await billing.buy(MONTHLY, onPurchaseSheetShown)).toEqual({ status: "pending" });
  });

  it("fails when the flow ends without a purchase", async () => {
    store.purchase.mockResolvedValue([]);
    expect(await billing.buy(MONTHLY, onPurchaseSheetShown)).toEqual({ status: "failed" });
  });

  it.each([
    ["ERR_APP_STORE_CANCELLED", "cancelled"],
    ["ERR_APP_STORE_NETWORK", "unreachable"],
    ["ERR_APP_STORE_FAILED", "failed"],
    ["ERR_PLAY_-1", "unreachable"],
    ["ERR_PLAY_1", "cancelled"],
    ["ERR_PLAY_2", "unreachable"],
    ["ERR_PLAY_3", "failed"],
    ["ERR_PLAY_12", "unreachable"],
  ])("maps %s to %s", async (code, status) => {
    store.purchase.mockRejectedValue(createStoreError(code));
    expect(await billing.buy(MONTHLY, onPurchaseSheetShown)).toEqual({ status });
  });

  it("returns the existing purchase when Play reports ITEM_ALREADY_OWNED", async () => {
    store.purchase.mockRejectedValue(createStoreError("ERR_PLAY_7"));
    store.getPurchases.mockResolvedValue([createPlayPurchase(LIFETIME)]);
    expect(await billing.buy(LIFETIME, onPurchaseSheetShown)).toMatchObject({
      status: "purchased",
    });
  });

  it("reports the sheet while the purchase is still open", async () => {
    store.purchase.mockReturnValue(new Promise(() => undefined));
    void billing.buy(MONTHLY, onPurchaseSheetShown);
    await waitFor(() => expect(onPurchaseSheetShown).toHaveBeenCalledTimes(1));
  });

  it("reports no sheet when the store is unreachable", async () => {
    store.loadProducts.mockRejectedValue(createStoreError("ERR_APP_STORE_NETWORK"));
    await billing.buy(MONTHLY, onPurchaseSheetShown);
    expect(onPurchaseSheetShown).not.toHaveBeenCalled();
  });

  it("presents one sheet when a retry overlaps a slow attempt", async () => {
    store.purchase.mockResolvedValue([createPlayPurchase(YEARLY)]);
    await Promise.all([
      billing.buy(MONTHLY, onPurchaseSheetShown),
      billing.buy(YEARLY, onPurchaseSheetShown),
    ]);
    expect(store.purchase.mock.calls).toEqual([[YEARLY, null]]);
  });
});

describe("plan change", () => {
  it("replaces the other Play subscription", async () => {
    store.getPurchases.mockResolvedValue([createPlayPurchase(MONTHLY, { purchaseToken: "old" })]);
    await billing.buy(YEARLY, onPurchaseSheetShown);
    expect(store.purchase).toHaveBeenCalledWith(YEARLY, {
      productId: MONTHLY,
      purchaseToken: "old",
    });
  });

  it.each([
    ["for the one-time product", LIFETIME, createPlayPurchase(MONTHLY)],
    ["for the same plan", MONTHLY, createPlayPurchase(MONTHLY)],
    ["that is pending", YEARLY, createPlayPurchase(MONTHLY, { state: "pending" })],
    ["on the App Store", YEARLY, createAppStorePurchase(MONTHLY, "2026-02-01T00:00:00Z")],
  ])("replaces nothing %s", async (_description, productId, currentPurchase) => {
    store.getPurchases.mockResolvedValue([currentPurchase]);
    await billing.buy(productId, onPurchaseSheetShown);
    expect(store.purchase).toHaveBeenCalledWith(productId, null);
  });
});

describe("restore", () => {
  it("returns what an App Store sync adds", async () => {
    setPlatform("ios");
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([{ productId: LIFETIME, state: "purchased" }]);
    });
    expect(await billing.restore()).toMatchObject({ active: true });
  });

  it("does not sync on Android", async () => {
    setPlatform("android");
    await billing.restore();
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe("subscribeToEntitlement", () => {
  it("reports the entitlement after a change in the store", async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);
    store.getPurchases.mockResolvedValue([createPlayPurchase(YEARLY)]);
    store.emit("onPurchasesChange");
    await jest.runAllTimersAsync();
    unsubscribe();
    expect(listener.mock.calls).toMatchObject([[{ active: true, productId: YEARLY }]]);
  });

  it("reports nothing when the query fails", async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);
    store.getPurchases.mockRejectedValue(createStoreError("ERR_PLAY_2"));
    store.emit("onPurchasesChange");
    await jest.runAllTimersAsync();
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });

  it("reports nothing after unsubscribing", async () => {
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener)();
    store.emit("onPurchasesChange");
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ["ios", "https://apps.apple.com/account/subscriptions"],
  ["android", "https://play.google.com/store/account/subscriptions"],
] as const)("opens subscription management on %s", async (platform, url) => {
  setPlatform(platform);
  await billing.openSubscriptionManagement();
  expect(openURL).toHaveBeenCalledWith(url);
});
