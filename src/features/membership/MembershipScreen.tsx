import { type ReactElement, useEffect, useState } from "react";

import { navigateBack } from "../../components/navigation";
import { ActiveMembership } from "./ActiveMembership";
import { Paywall } from "./Paywall";
import { useMembership } from "./useMembership";

export function MembershipScreen(): ReactElement {
  const { status, plan } = useMembership();
  const isMember = status === "active";
  const [wasMemberAtOpen] = useState(isMember);
  const [isChangingPlan, setIsChangingPlan] = useState(false);

  // Access can also arrive from the store's listener, as when a pending purchase is approved.
  useEffect(() => {
    if (isMember && !wasMemberAtOpen) navigateBack();
  }, [isMember, wasMemberAtOpen]);

  if (!isMember || !wasMemberAtOpen) {
    return <Paywall isLapsed={status === "lapsed"} onClose={navigateBack} />;
  }
  if (isChangingPlan) {
    const closePaywall = (): void => setIsChangingPlan(false);
    return <Paywall currentPlan={plan} onClose={closePaywall} onConfirmed={closePaywall} />;
  }
  return <ActiveMembership plan={plan} onChangePlan={() => setIsChangingPlan(true)} />;
}
