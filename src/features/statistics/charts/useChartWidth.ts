import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spacing } from "../../../styles/tokens";

/** Returns the inner width of a card. It is computed, so a chart draws in the first render. */
export function useChartWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const columnWidth = Math.min(useWindowDimensions().width - left - right, contentColumn.maxWidth);
  return columnWidth - 2 * (contentColumn.paddingHorizontal + spacing.lg);
}
