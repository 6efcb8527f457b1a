import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "../styles/tokens";

/** Returns the gap between the screen's bottom edge and the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that lets content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + sizes.tabBar + spacing.xxl;
}
