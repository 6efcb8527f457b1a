import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { splitByMatches } from "../domain/search";

interface HighlightedTextProps {
  text: string;
  /** The output of `toSearchTerm`. */
  searchTerm: string;
}

/** Marks the matches in `text`. Render it inside a `Text`, whose font it inherits. */
export function HighlightedText({ text, searchTerm }: HighlightedTextProps): ReactNode {
  return splitByMatches(text, searchTerm).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} testID="searchMatch" style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create((theme) => ({
  match: { backgroundColor: theme.colors.accentSubtle, color: theme.colors.accent },
}));
