import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "../styles/tokens";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  /** A figure at the end of the line, such as a record count. */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="mono" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
});
