import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ColorDot } from "../../components/Avatar";
import { Section } from "../../components/Section";
import { Touchable } from "../../components/Touchable";
import { LIST_ITEM_COLORS } from "../../domain/listItem";
import { useI18n } from "../../i18n";
import { corners, sizes, spacing } from "../../styles/tokens";

const COLOR_NAME_KEYS = {
  "#cd677d": "rose",
  "#cb713f": "orange",
  "#b08505": "gold",
  "#3ca368": "green",
  "#009fac": "teal",
  "#528ed9": "blue",
  "#9978cf": "violet",
  "#bf6aa5": "pink",
} as const satisfies Record<(typeof LIST_ITEM_COLORS)[number], string>;

const SWATCH_SIZE = 40;

/** Where eight swatches do not fit on one line, they wrap into two equal lines. */
const COLOR_GROUPS = [LIST_ITEM_COLORS.slice(0, 4), LIST_ITEM_COLORS.slice(4)];

interface ColorPickerProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("lists.color")}>
      <View role="radiogroup" aria-label={t("lists.color")} style={styles.groups}>
        {COLOR_GROUPS.map((colors) => (
          <View key={colors[0]} style={styles.group}>
            {colors.map((color) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={t(`lists.colorNames.${COLOR_NAME_KEYS[color]}`)}
                aria-checked={color === selectedColor}
                hitSlop={(sizes.touchTarget - SWATCH_SIZE) / 2}
                onPress={() => onSelect(color)}
                style={[styles.swatch, color === selectedColor && styles.selected]}
              >
                <ColorDot color={color} size={30} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  groups: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  group: { flexDirection: "row", flexGrow: 1, justifyContent: "space-around" },
  swatch: {
    ...corners.pill,
    alignItems: "center",
    borderColor: "transparent",
    borderWidth: 2,
    height: SWATCH_SIZE,
    justifyContent: "center",
    width: SWATCH_SIZE,
  },
  selected: { borderColor: theme.colors.primary },
}));
