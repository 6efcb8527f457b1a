import type { NativeStackNavigationOptions } from "expo-router";
import { useUnistyles } from "react-native-unistyles";

import { useIsReducedMotion } from "../../hooks/useIsReducedMotion";

export function useStackOptions(): NativeStackNavigationOptions {
  const { theme } = useUnistyles();
  return {
    headerShown: false,
    animation: useIsReducedMotion() ? "none" : "default",
    contentStyle: { backgroundColor: theme.colors.background },
  };
}
