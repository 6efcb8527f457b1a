import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Skeleton } from "../../components/QueryView";
import { Text } from "../../components/Text";
import { MEMBERSHIP_PLANS } from "../../domain/membership";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { OFFER_HEIGHT, OfferOption } from "./OfferOption";
import { OffersUnavailable } from "./OffersUnavailable";
import type { OfferSelection } from "./useOfferSelection";

interface OfferListProps {
  selection: OfferSelection;
  isDisabled: boolean;
}

/** The offers, followed by the renewal terms of the selected one. */
export function OfferList({ selection, isDisabled }: OfferListProps): ReactElement {
  const { offers, selectedOffer, isError, selectPlan, reloadOffers } = selection;
  const { t } = useI18n();
  if (isError) return <OffersUnavailable onRetry={reloadOffers} />;
  if (!offers) return <Skeleton heights={MEMBERSHIP_PLANS.map(() => OFFER_HEIGHT)} />;
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={t("membership.plansLabel")} style={styles.list}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={isDisabled}
            onPress={() => selectPlan(offer.plan)}
          />
        ))}
      </View>
      {selectedOffer && (
        <Text variant="caption" color="textMuted" align="center">
          {t(`membership.plans.${selectedOffer.plan}.terms`, { price: selectedOffer.price })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
  list: { gap: spacing.sm },
});
