import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { useBottomInset } from "../hooks/useBottomInset";
import { useI18n } from "../i18n";
import { corners, spacing } from "../styles/tokens";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface SheetContentProps {
  title: string;
  onClose: () => void;
  closeControl?: "icon" | "done" | "none";
  /** Gives the children a fixed height instead of a scroll view, for a virtualized list. */
  hasVirtualizedList?: boolean;
  children: ReactNode;
}

const LIST_SHEET_HEIGHT = 560;

export function SheetContent({
  title,
  onClose,
  closeControl = "icon",
  hasVirtualizedList = false,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useI18n();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomInset = useBottomInset();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - spacing.md;
  const paddingBottom = Math.max(bottomInset, keyboardHeight + spacing.sm);
  const height = hasVirtualizedList ? LIST_SHEET_HEIGHT + keyboardHeight : undefined;

  return (
    <View style={styles.container(height, maxHeight, paddingBottom)}>
      <View style={styles.handle} />
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {closeControl === "icon" && (
          <IconButton icon="x-mark" label={t("common.close")} onPress={onClose} />
        )}
        {closeControl === "done" && (
          <Button size="small" label={t("common.done")} onPress={onClose} />
        )}
      </View>
      {hasVirtualizedList ? (
        <View style={[styles.body, styles.listBody]}>{children}</View>
      ) : (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View style={styles.body}>{children}</View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (height: number | undefined, maxHeight: number, paddingBottom: number) => ({
    height,
    maxHeight,
    paddingBottom,
  }),
  handle: {
    ...corners.pill,
    alignSelf: "center",
    backgroundColor: theme.colors.textDisabled,
    height: 4,
    marginTop: spacing.sm,
    width: 36,
  },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    justifyContent: "space-between",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  body: { gap: spacing.md, paddingHorizontal: spacing.xl },
  listBody: { flex: 1 },
}));
