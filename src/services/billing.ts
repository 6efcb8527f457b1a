import type { Entitlement, Offer } from "../domain/membership";

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "pending" | "cancelled" | "unreachable" | "failed" };

/** `getOffers`, `restore` and `getEntitlement` reject when the store cannot answer. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** Calls `onPurchaseSheetShown` when the store presents its sheet, which ends the timeout. */
  buy(productId: string, onPurchaseSheetShown: () => void): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals, refunds and approved pending purchases. Returns an unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
