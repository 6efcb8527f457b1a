import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { type Rating, RATINGS } from "../domain/record";
import { useI18n } from "../i18n";
import { ColorDot } from "./Avatar";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function RatingHearts({
  rating,
  size = 14,
}: {
  rating: Rating;
  size?: number;
}): ReactElement {
  const { t } = useI18n();
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.ratingValue", { rating })}
      style={styles.hearts}
    >
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name="heart-solid"
          size={size}
          color={value <= rating ? "accent" : "border"}
        />
      ))}
    </View>
  );
}

/** The key to the five rating colors. */
export function RatingLegend(): ReactElement {
  const { t, formatNumber } = useI18n();
  const { theme } = useUnistyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.ratingLegendDescription")}
      style={styles.legend}
    >
      <Text variant="caption" color="textMuted">
        {t("common.ratingLegend")}
      </Text>
      {theme.colors.rating.map((color) => (
        <ColorDot key={color} color={color} size={7} />
      ))}
      <Text variant="caption" color="textMuted">
        {formatNumber(RATINGS.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hearts: { flexDirection: "row", gap: 1 },
  legend: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: 4 },
});
