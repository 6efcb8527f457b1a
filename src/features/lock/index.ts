export { DeleteAllDataRow } from "./DeleteAllDataRow";
export { LockGate } from "./LockGate";
export { PrivacySection } from "./PrivacySection";
export { LockOfferCard } from "./setup/LockOfferCard";
export { LockSetupScreen } from "./setup/LockSetupScreen";
export { useLockSuspension, useOwnerVerification } from "./useLockStore";
