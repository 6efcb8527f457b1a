import { type Entitlement, MEMBERSHIP_PLANS, PRODUCT_IDS } from "../../src/domain/membership";
import type { Billing } from "../../src/services/billing";
import type { Clock } from "../../src/services/clock";
import type { KeyValueStorage, PreviewParameters } from "../previewParameters";

export type BillingMode = PreviewParameters["billing"];
export type MembershipState = PreviewParameters["membership"];

export interface FakeBilling extends Billing {
  /** Sets what the store account owns, and returns the resulting entitlement. */
  setMembership(membership: MembershipState): Entitlement;
}

interface FakeBillingOptions {
  mode: BillingMode;
  clock: Clock;
  storage: KeyValueStorage;
}

const PRICES = { yearly: "$19.99", monthly: "$2.99", lifetime: "$49.99" };
const MEMBERSHIP_KEY = "linen.storeMembership";
const PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export function createFakeBilling({ mode, clock, storage }: FakeBillingOptions): FakeBilling {
  function readEntitlement(): Entitlement {
    const membership = storage.getItem(MEMBERSHIP_KEY) ?? "none";
    const now = clock.getNow();
    const active = membership === "active";
    const expiresAt = new Date(now.getTime() + (active ? PERIOD_MS : -PERIOD_MS)).toISOString();
    return membership === "none"
      ? { active, productId: null, expiresAt: null, checkedAt: now.toISOString() }
      : { active, productId: PRODUCT_IDS.monthly, expiresAt, checkedAt: now.toISOString() };
  }

  function setMembership(membership: MembershipState): Entitlement {
    storage.setItem(MEMBERSHIP_KEY, membership);
    return readEntitlement();
  }

  async function getEntitlement(): Promise<Entitlement> {
    if (mode === "unreachable") throw new Error("The store is unreachable.");
    return readEntitlement();
  }

  return {
    getOffers: async () =>
      MEMBERSHIP_PLANS.map((plan) => ({ plan, productId: PRODUCT_IDS[plan], price: PRICES[plan] })),
    buy: async () =>
      mode === "ok" || mode === "slow"
        ? { status: "purchased", entitlement: setMembership("active") }
        : { status: mode },
    restore: getEntitlement,
    getEntitlement,
    subscribe: () => () => undefined,
    openSubscriptionManagement: () => Promise.resolve(),
    setMembership,
  };
}
