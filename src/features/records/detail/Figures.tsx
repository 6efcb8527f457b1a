import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../styles/tokens";

export interface Figure {
  label: string;
  value: string;
  onPress?: () => void;
}

function FigureCell({ label, value, onPress }: Figure): ReactElement {
  const content = (
    <>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}, ${value}`}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={styles.cell}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

/** Labeled values in up to three columns, which wrap when the text is large. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <FigureCell key={figure.label} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, gap: 2, maxWidth: "100%", minWidth: "28%" },
});
