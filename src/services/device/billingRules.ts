import { addMonths } from "date-fns/addMonths";

import type { ReplacedSubscription, StorePurchase } from "../../../modules/store-billing";
import { type Entitlement, type MembershipPlan, PRODUCT_IDS } from "../../domain/membership";
import type { PurchaseResult } from "../billing";

export const SUBSCRIPTION_IDS = [PRODUCT_IDS.yearly, PRODUCT_IDS.monthly];
export const ONE_TIME_IDS = [PRODUCT_IDS.lifetime];

const PLANS_BY_PRECEDENCE: MembershipPlan[] = ["lifetime", "yearly", "monthly"];
const BILLING_PERIOD_MONTHS = { yearly: 12, monthly: 1 };

export type StoreFailure = "cancelled" | "unreachable" | "alreadyOwned" | "failed";

const FAILURES_BY_ERROR_CODE = new Map<unknown, StoreFailure>([
  ["ERR_APP_STORE_CANCELLED", "cancelled"],
  ["ERR_APP_STORE_NETWORK", "unreachable"],
  ["ERR_PLAY_-1", "unreachable"], // SERVICE_DISCONNECTED
  ["ERR_PLAY_1", "cancelled"], // USER_CANCELED
  ["ERR_PLAY_2", "unreachable"], // SERVICE_UNAVAILABLE
  ["ERR_PLAY_7", "alreadyOwned"], // ITEM_ALREADY_OWNED
  ["ERR_PLAY_12", "unreachable"], // NETWORK_ERROR
]);

export function classifyStoreError(error: unknown): StoreFailure {
  const code = typeof error === "object" && error !== null && "code" in error ? error.code : null;
  return FAILURES_BY_ERROR_CODE.get(code) ?? "failed";
}

/** Without an expiry time from the store, a subscription lasts one billing period from `now`. */
function getExpiry(plan: MembershipPlan, purchase: StorePurchase, now: Date): string | null {
  if (plan === "lifetime") return null;
  const expiry = purchase.expiresAtMs ?? addMonths(now, BILLING_PERIOD_MONTHS[plan]);
  return new Date(expiry).toISOString();
}

/** Selects the longest plan that is paid for. An App Store grace period has a past expiry time. */
export function selectEntitlement(purchases: StorePurchase[], now: Date): Entitlement {
  const checkedAt = now.toISOString();
  for (const plan of PLANS_BY_PRECEDENCE) {
    const productId = PRODUCT_IDS[plan];
    const purchase = purchases.find(
      (candidate) => candidate.productId === productId && candidate.state === "purchased",
    );
    if (purchase) {
      return { active: true, productId, expiresAt: getExpiry(plan, purchase, now), checkedAt };
    }
  }
  return { active: false, productId: null, expiresAt: null, checkedAt };
}

export function getPurchaseResult(
  productId: string,
  purchases: StorePurchase[],
  now: Date,
): PurchaseResult {
  const isPending = purchases.some(
    (purchase) => purchase.productId === productId && purchase.state === "pending",
  );
  if (isPending) return { status: "pending" };
  const entitlement = selectEntitlement(purchases, now);
  return entitlement.active ? { status: "purchased", entitlement } : { status: "failed" };
}

/**
 * Returns the Google Play subscription that buying `productId` must replace, or Play bills both.
 * App Store purchases have no token, because their subscription group handles plan changes.
 */
export function findReplacedSubscription(
  productId: string,
  purchases: StorePurchase[],
): ReplacedSubscription | null {
  if (!SUBSCRIPTION_IDS.includes(productId)) return null;
  const current = purchases.find(
    (purchase) =>
      purchase.state === "purchased" &&
      purchase.productId !== productId &&
      SUBSCRIPTION_IDS.includes(purchase.productId),
  );
  if (!current?.purchaseToken) return null;
  return { productId: current.productId, purchaseToken: current.purchaseToken };
}

/** Google Play refunds a completed purchase that is not acknowledged within 3 days. */
export function listUnacknowledgedTokens(purchases: StorePurchase[]): string[] {
  return purchases.flatMap(({ state, isAcknowledged, purchaseToken }) =>
    state === "purchased" && !isAcknowledged && purchaseToken ? [purchaseToken] : [],
  );
}
