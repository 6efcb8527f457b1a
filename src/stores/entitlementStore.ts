import { createStore, type StoreApi } from "zustand";

import type { Database } from "../db/database";
import { cacheEntitlement } from "../db/repositories/entitlement";
import { type Entitlement, hasMembershipAccess } from "../domain/membership";
import type { Clock } from "../services/clock";

export interface EntitlementState {
  entitlement: Entitlement | null;
  isMember: boolean;
  /** Publishes a store answer at once, then caches it. Rejects if only the caching failed. */
  applyEntitlement: (entitlement: Entitlement) => Promise<void>;
  /** Recomputes `isMember` for the current time. */
  refreshAccess: () => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  database: Database,
  clock: Clock,
  cachedEntitlement: Entitlement | null,
): EntitlementStore {
  return createStore((setState) => ({
    entitlement: cachedEntitlement,
    isMember: hasMembershipAccess(cachedEntitlement, clock.getNow()),
    async applyEntitlement(entitlement) {
      setState({ entitlement, isMember: hasMembershipAccess(entitlement, clock.getNow()) });
      await cacheEntitlement(database, entitlement);
    },
    refreshAccess() {
      setState(({ entitlement }) => ({
        isMember: hasMembershipAccess(entitlement, clock.getNow()),
      }));
    },
  }));
}
