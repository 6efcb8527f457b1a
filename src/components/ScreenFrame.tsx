import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { contentColumn, spacing } from "../styles/tokens";

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The background, safe area and fixed header. Use it directly when the body is a FlashList. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.frame(top, left, right)}>
      {header !== undefined && <View style={styles.header}>{header}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    backgroundColor: theme.colors.background,
    flex: 1,
    paddingLeft,
    paddingRight,
    paddingTop,
  }),
  header: { ...contentColumn, gap: spacing.md, paddingBottom: spacing.sm, paddingTop: spacing.md },
}));
