import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatItemName, type ItemLabel } from "../domain/listItem";
import { corners, spacing } from "../styles/tokens";
import { ChipRow } from "./Chip";
import { HighlightedText } from "./HighlightedText";
import { Text } from "./Text";

interface MatchingDetailsProps {
  items: ItemLabel[];
  searchTerm: string;
}

/** The poses, clothing and props that a search matched, which a record card otherwise omits. */
export function MatchingDetails({ items, searchTerm }: MatchingDetailsProps): ReactElement {
  return (
    <ChipRow>
      {items.map((item) => (
        <View key={item.id} style={styles.tag}>
          <Text variant="label" color="textSecondary">
            <HighlightedText text={formatItemName(item)} searchTerm={searchTerm} />
          </Text>
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: {
    ...corners.pill,
    borderColor: theme.colors.border,
    borderWidth: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
