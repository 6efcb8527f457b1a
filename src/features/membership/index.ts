export { MembershipBanner } from "./MembershipBanner";
export { MembershipScreen } from "./MembershipScreen";
export { useEntitlementCheck } from "./useEntitlementCheck";
export { useMembershipGate } from "./useMembershipGate";
