import { useEffect } from "react";

import { useLifecycleListener } from "../../hooks/useLifecycleListener";
import { useServices } from "../../hooks/useServices";
import { useSession } from "../../hooks/useSession";

/** Updates the entitlement on mount, on foreground and whenever the store reports a change. */
export function useEntitlementCheck(): void {
  const { billing } = useServices();
  const { entitlementStore } = useSession();

  useEffect(() => {
    const { applyEntitlement, checkEntitlement } = entitlementStore.getState();
    void checkEntitlement(billing);
    return billing.subscribeToEntitlement((entitlement) => void applyEntitlement(entitlement));
  }, [billing, entitlementStore]);

  useLifecycleListener((state) => {
    if (state === "active") void entitlementStore.getState().checkEntitlement(billing);
  });
}
