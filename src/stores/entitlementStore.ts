import { createStore, type StoreApi } from "zustand";

import type { Database } from "../db/database";
import { cacheEntitlement } from "../db/repositories/entitlement";
import { type Entitlement, hasMembershipAccess, mergeEntitlement } from "../domain/membership";
import type { Billing } from "../services/billing";
import type { Clock } from "../services/clock";

export interface EntitlementState {
  entitlement: Entitlement | null;
  isMember: boolean;
  /** Publishes the result of a purchase, a restore or a store notification, then caches it. */
  applyEntitlement: (answer: Entitlement) => Promise<void>;
  /** Queries the store. While that fails, the cached entitlement decides access. */
  checkEntitlement: (billing: Pick<Billing, "getEntitlement">) => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  database: Database,
  clock: Clock,
  cachedEntitlement: Entitlement | null,
): EntitlementStore {
  // A check is numbered when it starts and any other answer when it arrives, so a slow check
  // cannot overwrite a purchase that completed in the meantime.
  let nextSequenceNumber = 0;
  let appliedSequenceNumber = -1;

  return createStore((setState, getState) => {
    function publishEntitlement(entitlement: Entitlement | null): void {
      setState({ entitlement, isMember: hasMembershipAccess(entitlement, clock.getNow()) });
    }

    async function applyAnswer(answer: Entitlement, sequenceNumber: number): Promise<void> {
      if (sequenceNumber < appliedSequenceNumber) return;
      appliedSequenceNumber = sequenceNumber;
      const entitlement = mergeEntitlement(getState().entitlement, answer);
      publishEntitlement(entitlement);
      // A failed write must not withhold a purchase; the next check caches it again.
      await cacheEntitlement(database, entitlement).catch(() => undefined);
    }

    return {
      entitlement: cachedEntitlement,
      isMember: hasMembershipAccess(cachedEntitlement, clock.getNow()),
      applyEntitlement: (answer) => applyAnswer(answer, nextSequenceNumber++),
      async checkEntitlement(billing) {
        const sequenceNumber = nextSequenceNumber++;
        const answer = await billing.getEntitlement().catch(() => null);
        if (answer) await applyAnswer(answer, sequenceNumber);
        else publishEntitlement(getState().entitlement);
      },
    };
  });
}
