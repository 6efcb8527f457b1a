import { addMonths } from "date-fns/addMonths";

import { type Entitlement, MEMBERSHIP_PLANS, PRODUCT_IDS } from "../../src/domain/membership";
import type { Billing, PurchaseResult } from "../../src/services/billing";
import type { Clock } from "../../src/services/clock";
import type { KeyValueStorage, PreviewParameters } from "../previewParameters";
import { waitForDelay } from "./delay";

/** `unreachable` still serves the offers, as a store does from its cache; `offline` does not. */
export type BillingMode = PreviewParameters["billing"];
export type MembershipState = PreviewParameters["membership"];

export interface FakeBilling extends Billing {
  /** Sets what the store account owns, and returns the entitlement that the app would cache. */
  setMembership(membership: MembershipState): Entitlement;
  setMode(mode: BillingMode): void;
  /** Reports the account's entitlement to the listeners, as after a renewal or a refund. */
  notifyListeners(): void;
}

interface FakeBillingOptions {
  mode: BillingMode;
  clock: Clock;
  /** Holds the store account, which outlives a reload and Delete all data. */
  storage: KeyValueStorage;
}

export const PURCHASE_DELAY_MS = 300;
export const APPROVAL_DELAY_MS = 60_000;
const SLOW_FAILURE_DELAY_MS = 60_000;
const PRICES = { yearly: "$19.99", monthly: "$2.99", lifetime: "$49.99" };
const OWNED_PRODUCT_KEY = "linen.storeAccount";

function getExpiry(productId: string | null, now: Date): string | null {
  if (productId === null || productId === PRODUCT_IDS.lifetime) return null;
  return addMonths(now, productId === PRODUCT_IDS.yearly ? 12 : 1).toISOString();
}

export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { clock, storage } = options;
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let { mode } = options;

  /** Like the real stores, names no product once a subscription has ended. */
  function readEntitlement(): Entitlement {
    const productId = storage.getItem(OWNED_PRODUCT_KEY);
    const now = clock.getNow();
    const expiresAt = getExpiry(productId, now);
    return { active: productId !== null, productId, expiresAt, checkedAt: now.toISOString() };
  }

  function notifyListeners(): void {
    for (const listener of listeners) listener(readEntitlement());
  }

  async function getEntitlement(): Promise<Entitlement> {
    if (mode === "unreachable" || mode === "offline") throw new Error(`Billing mode is ${mode}`);
    return readEntitlement();
  }

  async function buy(productId: string, onPurchaseSheetShown: () => void): Promise<PurchaseResult> {
    const purchaseMode = mode;
    await waitForDelay(purchaseMode === "slow" ? SLOW_FAILURE_DELAY_MS : PURCHASE_DELAY_MS);
    if (purchaseMode === "slow" || purchaseMode === "unreachable" || purchaseMode === "offline") {
      return { status: "unreachable" };
    }
    onPurchaseSheetShown();
    if (purchaseMode === "pending") {
      setTimeout(() => {
        storage.setItem(OWNED_PRODUCT_KEY, productId);
        notifyListeners();
      }, APPROVAL_DELAY_MS);
    }
    if (purchaseMode !== "ok") return { status: purchaseMode };
    storage.setItem(OWNED_PRODUCT_KEY, productId);
    return { status: "purchased", entitlement: readEntitlement() };
  }

  return {
    async getOffers() {
      if (mode === "offline") throw new Error(`Billing mode is ${mode}`);
      return MEMBERSHIP_PLANS.map((plan) => ({
        plan,
        productId: PRODUCT_IDS[plan],
        price: PRICES[plan],
      }));
    },
    buy,
    restore: getEntitlement,
    getEntitlement,
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: () => Promise.resolve(),
    setMembership(membership) {
      if (membership === "active") storage.setItem(OWNED_PRODUCT_KEY, PRODUCT_IDS.monthly);
      else storage.removeItem(OWNED_PRODUCT_KEY);
      return {
        ...readEntitlement(),
        productId: membership === "none" ? null : PRODUCT_IDS.monthly,
      };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    notifyListeners,
  };
}
