import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { StoreBilling, type StorePurchase } from "../../../modules/store-billing";
import {
  type Entitlement,
  MEMBERSHIP_PLANS,
  type Offer,
  PRODUCT_IDS,
} from "../../domain/membership";
import type { Billing, PurchaseResult } from "../billing";
import {
  classifyStoreError,
  findReplacedSubscription,
  getPurchaseResult,
  listUnacknowledgedTokens,
  ONE_TIME_IDS,
  selectEntitlement,
  SUBSCRIPTION_IDS,
} from "./billingRules";

const APP_STORE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";
const PLAY_SUBSCRIPTIONS_URL = "https://play.google.com/store/account/subscriptions";

/** Never rejects: the next query retries a failed acknowledgement. */
async function acknowledgePurchases(purchases: StorePurchase[]): Promise<void> {
  await Promise.allSettled(
    listUnacknowledgedTokens(purchases).map((token) => StoreBilling.acknowledgePurchase(token)),
  );
}

async function queryPurchases(): Promise<StorePurchase[]> {
  const purchases = await StoreBilling.getPurchases();
  await acknowledgePurchases(purchases);
  return purchases;
}

async function getOffers(): Promise<Offer[]> {
  const products = await StoreBilling.loadProducts(SUBSCRIPTION_IDS, ONE_TIME_IDS);
  const offers = MEMBERSHIP_PLANS.flatMap((plan) =>
    products
      .filter((product) => product.productId === PRODUCT_IDS[plan])
      .map(({ productId, price }) => ({ plan, productId, price })),
  );
  if (offers.length === 0) throw new Error("The store returned none of PRODUCT_IDS");
  return offers;
}

async function getEntitlement(): Promise<Entitlement> {
  return selectEntitlement(await queryPurchases(), new Date());
}

async function restore(): Promise<Entitlement> {
  if (Platform.OS === "ios") await StoreBilling.syncPurchases();
  return getEntitlement();
}

async function runPurchaseFlow(
  productId: string,
  currentPurchases: StorePurchase[],
): Promise<StorePurchase[]> {
  try {
    const replaced = findReplacedSubscription(productId, currentPurchases);
    const purchases = await StoreBilling.purchase(productId, replaced);
    await acknowledgePurchases(purchases);
    return purchases;
  } catch (error) {
    if (classifyStoreError(error) === "alreadyOwned") return queryPurchases();
    throw error;
  }
}

function subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void {
  const subscription = StoreBilling.addListener("onPurchasesChange", () => {
    // A failed query reports nothing; the next foreground check finds the change.
    getEntitlement().then(listener, () => undefined);
  });
  return () => subscription.remove();
}

async function openSubscriptionManagement(): Promise<void> {
  await openURL(Platform.OS === "ios" ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_SUBSCRIPTIONS_URL);
}

export function createDeviceBilling(): Billing {
  let latestAttemptId = 0;

  async function buy(productId: string, onPurchaseSheetShown: () => void): Promise<PurchaseResult> {
    latestAttemptId += 1;
    const attemptId = latestAttemptId;
    try {
      const [currentPurchases] = await Promise.all([queryPurchases(), getOffers()]);
      // After a timeout and a retry, only the retry presents a sheet.
      if (attemptId !== latestAttemptId) return { status: "unreachable" };
      onPurchaseSheetShown();
      const purchases = await runPurchaseFlow(productId, currentPurchases);
      return getPurchaseResult(productId, purchases, new Date());
    } catch (error) {
      const failure = classifyStoreError(error);
      return { status: failure === "alreadyOwned" ? "failed" : failure };
    }
  }

  return {
    getOffers,
    buy,
    restore,
    getEntitlement,
    subscribeToEntitlement,
    openSubscriptionManagement,
  };
}
