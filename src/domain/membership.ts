export const MEMBERSHIP_PLANS = ["yearly", "monthly", "lifetime"] as const;
export type MembershipPlan = (typeof MEMBERSHIP_PLANS)[number];

/** The product identifiers, equal in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<MembershipPlan, string> = {
  yearly: "linen.membership.yearly",
  monthly: "linen.membership.monthly",
  lifetime: "linen.membership.lifetime",
};

export interface Offer {
  plan: MembershipPlan;
  productId: string;
  /** Formatted by the store in the user's currency. */
  price: string;
}

export interface Entitlement {
  active: boolean;
  productId: string | null;
  /** `null` for the one-time purchase and for an inactive entitlement without a known end. */
  expiresAt: string | null;
  /** The time of the last successful store check. */
  checkedAt: string;
}

const CACHE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Decides access to every membership extra. The last successful check stands for 7 days, and
 * after that until `expiresAt`.
 */
export function hasMembershipAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  if (entitlement.expiresAt === null) return true;
  const isCheckRecent = now.getTime() - Date.parse(entitlement.checkedAt) <= CACHE_VALIDITY_MS;
  return isCheckRecent || now.getTime() < Date.parse(entitlement.expiresAt);
}

/**
 * Returns the entitlement to cache for a store answer. The stores list no ended subscription, so
 * an answer without a product keeps the previous `productId`, which identifies a lapsed member.
 */
export function mergeEntitlement(previous: Entitlement | null, answer: Entitlement): Entitlement {
  return { ...answer, productId: answer.productId ?? previous?.productId ?? null };
}

/** Returns the current or most recent plan, or `null` for someone who was never a member. */
export function getEntitlementPlan(entitlement: Entitlement | null): MembershipPlan | null {
  return MEMBERSHIP_PLANS.find((plan) => PRODUCT_IDS[plan] === entitlement?.productId) ?? null;
}
