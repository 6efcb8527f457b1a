import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { PARAMETER_NAMES, PARAMETER_VALUES, type PreviewParameters } from "./previewParameters";

interface ControlPanelProps {
  parameters: PreviewParameters;
  onChange: (parameters: PreviewParameters) => void;
}

export function ControlPanel({ parameters, onChange }: ControlPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <Text role="heading" style={styles.title}>
        Linen preview
      </Text>
      <Text style={styles.note}>Choosing other data replaces the preview’s diary.</Text>
      {PARAMETER_NAMES.map((name) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.options}>
          <Text style={styles.name}>{name}</Text>
          {PARAMETER_VALUES[name].map((value) => {
            const isSelected = value === parameters[name];
            return (
              <Pressable
                key={value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange({ ...parameters, [name]: value })}
              >
                <Text style={[styles.option, isSelected && styles.selectedOption]}>{value}</Text>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: "#fffdfc", borderRadius: 24, gap: 16, maxWidth: 320, padding: 24 },
  title: { color: "#15110f", fontSize: 20, fontWeight: "600" },
  note: { color: "#6d6663" },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  name: {
    color: "#6d6663",
    fontSize: 12,
    letterSpacing: 1,
    textTransform: "uppercase",
    width: "100%",
  },
  option: {
    backgroundColor: "#f0eae7",
    borderRadius: 16,
    color: "#15110f",
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  selectedOption: { backgroundColor: "#15110f", color: "#fffdfc" },
});
