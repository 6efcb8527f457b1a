import { useStore } from "zustand";

import { useSession } from "./useSession";

/** Returns whether the membership extras are available. */
export function useMembershipAccess(): boolean {
  return useStore(useSession().entitlementStore, (state) => state.isMember);
}
