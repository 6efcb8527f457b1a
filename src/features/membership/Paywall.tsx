import { type ReactElement, useEffect } from "react";
import { useWindowDimensions } from "react-native";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { MembershipPlan } from "../../domain/membership";
import { useI18n } from "../../i18n";
import { ExtraList } from "./ExtraList";
import { MembershipHeader } from "./MembershipHeader";
import { MembershipLinks } from "./MembershipLinks";
import { OfferList } from "./OfferList";
import { PurchaseMessage } from "./PurchaseMessage";
import { useOfferSelection } from "./useOfferSelection";
import { usePurchase } from "./usePurchase";

/** Below this window height the offers come first, so that Buy never shows without them. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

interface PaywallProps {
  isLapsed?: boolean;
  /** The plan of a subscriber who is changing plans. It is not offered. */
  currentPlan?: MembershipPlan | null;
  onClose: () => void;
  onConfirmed?: () => void;
}

export function Paywall(props: PaywallProps): ReactElement {
  const { isLapsed, currentPlan = null, onClose, onConfirmed } = props;
  const { t } = useI18n();
  const { height, fontScale } = useWindowDimensions();
  const { status, buyProduct, restorePurchases } = usePurchase();
  const selection = useOfferSelection(currentPlan);
  const offer = selection.selectedOffer;
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  useEffect(() => {
    if (status === "confirmed") onConfirmed?.();
  }, [status, onConfirmed]);

  const extras = currentPlan === null && <ExtraList />;
  const links = (
    <MembershipLinks>
      <Button
        size="small"
        variant="text"
        label={t("membership.restore")}
        isBusy={status === "restoring"}
        isDisabled={status === "buying"}
        onPress={() => void restorePurchases()}
      />
    </MembershipLinks>
  );
  const footer = (
    <>
      <PurchaseMessage status={status} />
      {offer && (
        <Button
          label={t(`membership.plans.${offer.plan}.buy`, { price: offer.price })}
          isBusy={status === "buying"}
          isDisabled={status === "restoring"}
          onPress={() => void buyProduct(offer.productId)}
        />
      )}
      {!isCompact && links}
    </>
  );

  return (
    <Screen header={<MembershipHeader onClose={onClose} />} footer={footer}>
      <Text role="heading" variant="headline">
        {t(currentPlan ? "membership.active.changePlan" : "membership.title")}
      </Text>
      {isLapsed && <Notice message={t("membership.lapsed")} />}
      {!isCompact && extras}
      <OfferList selection={selection} isDisabled={status === "buying"} />
      {currentPlan && offer?.plan === "lifetime" && (
        <Notice message={t("membership.active.subscriptionContinues")} />
      )}
      {isCompact && extras}
      {isCompact && links}
    </Screen>
  );
}
