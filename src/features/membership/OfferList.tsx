import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Skeleton } from "../../components/QueryView";
import { MEMBERSHIP_PLANS, type Offer } from "../../domain/membership";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { OFFER_HEIGHT, OfferOption } from "./OfferOption";

interface OfferListProps {
  /** `undefined` while loading. */
  offers: Offer[] | undefined;
  selectedOffer: Offer | undefined;
  isDisabled: boolean;
  onSelect: (offer: Offer) => void;
}

export function OfferList(props: OfferListProps): ReactElement {
  const { offers, selectedOffer, isDisabled, onSelect } = props;
  const { t } = useI18n();
  if (!offers) return <Skeleton heights={MEMBERSHIP_PLANS.map(() => OFFER_HEIGHT)} />;
  return (
    <View role="radiogroup" aria-label={t("membership.plansLabel")} style={styles.list}>
      {offers.map((offer) => (
        <OfferOption
          key={offer.productId}
          offer={offer}
          isSelected={offer === selectedOffer}
          isDisabled={isDisabled}
          onPress={() => onSelect(offer)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.sm },
});
