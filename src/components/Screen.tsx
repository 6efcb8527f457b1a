import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { useBottomInset, useTabBarClearance } from "../hooks/useBottomInset";
import { contentColumn, spacing } from "../styles/tokens";
import { ScreenFrame } from "./ScreenFrame";

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling screen whose content stays clear of the system bars, tab bar and keyboard. */
export function Screen({
  header,
  footer,
  hasTabBar,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const tabBarClearance = useTabBarClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const edgePadding = hasTabBar ? tabBarClearance : bottomInset;

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.lg}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View style={styles.content(hasFooter ? spacing.lg : edgePadding)}>{children}</View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer(bottomInset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (paddingBottom: number) => ({
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom,
    paddingTop: spacing.xs,
  }),
  footer: (paddingBottom: number) => ({
    ...contentColumn,
    backgroundColor: theme.colors.background,
    gap: spacing.sm,
    paddingBottom,
    paddingTop: spacing.sm,
  }),
}));
