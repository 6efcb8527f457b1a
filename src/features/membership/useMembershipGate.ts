import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useSession } from "../../hooks/useSession";

/**
 * The returned function runs `action` for a member. For anyone else it opens the Membership
 * screen, and runs `action` if they come back as a member.
 */
export function useMembershipGate(): (action: () => void) => void {
  const { entitlementStore } = useSession();
  const deferredActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const deferredAction = deferredActionRef.current;
      deferredActionRef.current = null;
      if (entitlementStore.getState().isMember) deferredAction?.();
    }, [entitlementStore]),
  );

  return (action) => {
    if (entitlementStore.getState().isMember) {
      action();
    } else {
      deferredActionRef.current = action;
      router.navigate("/membership");
    }
  };
}
