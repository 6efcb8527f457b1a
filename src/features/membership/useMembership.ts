import { useStore } from "zustand";

import { getEntitlementPlan, type MembershipPlan } from "../../domain/membership";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useSession } from "../../hooks/useSession";

interface Membership {
  status: "none" | "active" | "lapsed";
  /** The current or most recent plan. */
  plan: MembershipPlan | null;
}

export function useMembership(): Membership {
  const isMember = useMembershipAccess();
  const { entitlementStore } = useSession();
  const plan = useStore(entitlementStore, (state) => getEntitlementPlan(state.entitlement));
  if (isMember) return { status: "active", plan };
  return { status: plan === null ? "none" : "lapsed", plan };
}
