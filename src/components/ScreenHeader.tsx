import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useI18n } from "../i18n";
import { sizes, spacing } from "../styles/tokens";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigation";
import { Text } from "./Text";

interface TitleHeaderProps {
  title: string;
  /** A figure in the mono font beside the title, such as the year. */
  detail?: string;
  /** The buttons at the end of the line. */
  children?: ReactNode;
}

/** The large header of a tab or a modal. */
export function TitleHeader({ title, detail, children }: TitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            testID="titleDetail"
            variant="monoLarge"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface BackHeaderProps {
  title?: string;
  /** The buttons at the end of the line. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader({ title, children }: BackHeaderProps): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t("common.back")} onPress={navigateBack} />
      <View style={styles.center}>
        {title !== undefined && (
          <Text role="heading" variant="bodyStrong" align="center">
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titles: {
    alignItems: "baseline",
    columnGap: 10,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  center: { flex: 1 },
  actions: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
});
