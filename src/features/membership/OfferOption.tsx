import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SelectionMark } from "../../components/SelectionMark";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Offer } from "../../domain/membership";
import { useI18n } from "../../i18n";
import { corners, spacing } from "../../styles/tokens";

export const OFFER_HEIGHT = 68;

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function OfferOption(props: OfferOptionProps): ReactElement {
  const { offer, isSelected, isDisabled, onPress } = props;
  const { t } = useI18n();
  const name = t(`membership.plans.${offer.plan}.name`);
  const renewal = t(`membership.plans.${offer.plan}.renewal`);
  return (
    <Touchable
      role="radio"
      aria-label={[name, offer.price, renewal].join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark isChecked={isSelected} />
      <View style={styles.plan}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {renewal}
        </Text>
      </View>
      <Text variant="bodyStrong" align="right" style={styles.price}>
        {offer.price}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    ...corners.card,
    alignItems: "center",
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.surface,
    borderWidth: 2,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: OFFER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { borderColor: theme.colors.primary },
  plan: { flex: 1 },
  price: { maxWidth: "45%" },
}));
