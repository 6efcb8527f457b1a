import { useRef, useState } from "react";

import type { Entitlement } from "../../domain/membership";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";
import { useLockSuspension } from "../lock";
import { STORE_TIMEOUT_MS } from "./storeTimeout";

export type PurchaseStatus =
  | "idle"
  | "buying"
  | "restoring"
  | "timedOut"
  | "cancelled"
  | "pending"
  | "unreachable"
  | "failed"
  | "nothingToRestore"
  | "restoreFailed"
  | "confirmed";

export interface Purchase {
  status: PurchaseStatus;
  buyProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

/** Runs Buy and Restore. A success counts even after its timeout or after the screen has closed. */
export function usePurchase(): Purchase {
  const { billing, haptics } = useServices();
  const { entitlementStore } = useSession();
  const runWithoutLocking = useLockSuspension();
  const [status, setStatus] = useState<PurchaseStatus>("idle");
  // A ref, because a second tap can arrive before a state change has rendered.
  const attemptRef = useRef({ isBusy: false });

  /** Returns the status setter of a new attempt. It has no effect once a retry has started. */
  function startAttempt(): (status: PurchaseStatus) => void {
    const attempt = { isBusy: true };
    attemptRef.current = attempt;
    return (nextStatus) => {
      attempt.isBusy = nextStatus === "buying" || nextStatus === "restoring";
      if (attemptRef.current === attempt) setStatus(nextStatus);
    };
  }

  function applyAnswer(entitlement: Entitlement): void {
    if (entitlement.active) haptics.playEffect("success");
    void entitlementStore.getState().applyEntitlement(entitlement);
  }

  async function buyProduct(productId: string): Promise<void> {
    if (attemptRef.current.isBusy) return;
    const reportStatus = startAttempt();
    reportStatus("buying");
    const timeoutId = setTimeout(() => reportStatus("timedOut"), STORE_TIMEOUT_MS);

    function handleSheetShown(): void {
      clearTimeout(timeoutId);
      reportStatus("buying");
    }

    const result = await runWithoutLocking(() => billing.buy(productId, handleSheetShown));
    clearTimeout(timeoutId);
    if (result.status === "purchased") applyAnswer(result.entitlement);
    reportStatus(result.status === "purchased" ? "confirmed" : result.status);
  }

  /** Has no timeout, because the App Store may be showing its sign-in dialog. */
  async function restorePurchases(): Promise<void> {
    if (attemptRef.current.isBusy) return;
    const reportStatus = startAttempt();
    reportStatus("restoring");
    const entitlement = await runWithoutLocking(() => billing.restore()).catch(() => null);
    if (entitlement === null) {
      reportStatus("restoreFailed");
      return;
    }
    applyAnswer(entitlement);
    reportStatus(entitlement.active ? "confirmed" : "nothingToRestore");
  }

  return { status, buyProduct, restorePurchases };
}
