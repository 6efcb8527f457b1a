import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { contentColumn, spacing } from "../styles/tokens";

interface StateViewProps {
  bottomPadding: number;
  children: ReactNode;
}

/** Holds the loading, empty or error state of a `ScreenFrame` whose body is a FlashList. */
export function StateView({ bottomPadding, children }: StateViewProps): ReactElement {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
      <View style={styles.content(Math.max(bottomPadding, keyboardHeight))}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: (paddingBottom: number) => ({
    ...contentColumn,
    flexGrow: 1,
    paddingBottom,
    paddingTop: spacing.xs,
  }),
});
