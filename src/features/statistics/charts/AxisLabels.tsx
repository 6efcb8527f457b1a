import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { spacing } from "../../../styles/tokens";
import { AXIS_FONT_SIZE } from "./chartTheme";

interface AxisLabelsProps {
  labels: string[];
  align?: "auto" | "center";
}

/** Divides the width under a column chart equally among `labels`. */
export function AxisLabels({ labels, align }: AxisLabelsProps): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="mono"
          color="textMuted"
          align={align}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingTop: spacing.xs },
  label: { flex: 1, fontSize: AXIS_FONT_SIZE },
});
