import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { MembershipPlan } from "../../domain/membership";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";
import { ExtraList } from "./ExtraList";
import { MembershipHeader } from "./MembershipHeader";
import { MembershipLinks } from "./MembershipLinks";
import { OfferList } from "./OfferList";
import { OffersUnavailable } from "./OffersUnavailable";
import { PurchaseMessage } from "./PurchaseMessage";
import { applyStoreTimeout } from "./storeTimeout";
import { usePurchase } from "./usePurchase";

interface PaywallProps {
  isLapsed?: boolean;
  /** The plan of a subscriber who is changing plans. It is not offered. */
  currentPlan?: MembershipPlan | null;
  onClose: () => void;
  onConfirmed?: () => void;
}

export function Paywall(props: PaywallProps): ReactElement {
  const { isLapsed, currentPlan, onClose, onConfirmed } = props;
  const { t } = useI18n();
  const { billing } = useServices();
  const { status, buyProduct, restorePurchases } = usePurchase();
  const offersQuery = useQuery({
    queryKey: ["offers"],
    queryFn: () => applyStoreTimeout(billing.getOffers()),
    staleTime: "static",
    gcTime: 0,
  });
  const [selectedPlan, setSelectedPlan] = useState<MembershipPlan | null>(null);
  const offers = offersQuery.data?.filter(({ plan }) => plan !== currentPlan);
  const offer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  useEffect(() => {
    if (status === "confirmed") onConfirmed?.();
  }, [status, onConfirmed]);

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
    </>
  );

  return (
    <Screen header={<MembershipHeader onClose={onClose} />} footer={footer}>
      <Text role="heading" variant="headline">
        {t(currentPlan ? "membership.active.changePlan" : "membership.title")}
      </Text>
      {isLapsed && <Notice message={t("membership.lapsed")} />}
      {!currentPlan && <ExtraList />}
      {offersQuery.isError ? (
        <OffersUnavailable onRetry={() => void offersQuery.refetch()} />
      ) : (
        <OfferList
          offers={offers}
          selectedOffer={offer}
          isDisabled={status === "buying"}
          onSelect={({ plan }) => setSelectedPlan(plan)}
        />
      )}
      {offer && (
        <Text variant="caption" color="textMuted" align="center">
          {t(`membership.plans.${offer.plan}.terms`, { price: offer.price })}
        </Text>
      )}
      {currentPlan && offer?.plan === "lifetime" && (
        <Notice message={t("membership.active.subscriptionContinues")} />
      )}
    </Screen>
  );
}
