import type { ReactElement } from "react";
import { View } from "react-native";
import { DonutChart } from "react-native-chart-kit/v2";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { getChartTheme } from "./chartTheme";

const SIZE = 124;
/** chart-kit's padding around the ring. */
const OVERHANG = 8;
/** A longer center label is set smaller, to fit inside the ring. */
const MAX_TITLE_LENGTH = 5;

interface RingProps {
  slices: { value: number; color: string }[];
  centerLabel?: string;
  /** The color behind the ring, which separates the slices. */
  background?: "surface" | "background";
}

/** Hidden from screen readers: the legend beside it is its text equivalent. */
export function Ring({
  slices,
  centerLabel = "",
  background = "surface",
}: RingProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden style={styles.ring}>
      <DonutChart
        testID="ring"
        data={slices}
        valueKey="value"
        width={SIZE}
        height={SIZE}
        innerRadiusRatio={0.68}
        legend={false}
        theme={getChartTheme(theme)}
        // A separator would cut a gap into a ring of one slice.
        sliceSeparator={slices.length > 1 && { color: theme.colors[background], width: 3 }}
        centerLabel={
          <Text
            variant={centerLabel.length > MAX_TITLE_LENGTH ? "bodyStrong" : "title"}
            allowFontScaling={false}
          >
            {centerLabel}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { margin: -OVERHANG },
});
