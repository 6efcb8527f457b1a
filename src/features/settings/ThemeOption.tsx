import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { ColorDot } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { ThemeName } from "../../domain/settings";
import { useI18n } from "../../i18n";
import { themes } from "../../styles/themes";
import { corners, spacing } from "../../styles/tokens";

const BAR_WIDTHS = ["70%", "40%"] as const;

function ThemePreview({ name }: { name: ThemeName }): ReactElement {
  const theme = themes[`${name}-${useUnistyles().theme.colorScheme}`];
  const { background, border, surface, surfaceMuted, rating, chart } = theme.colors;
  return (
    <View style={[styles.preview, { backgroundColor: background, borderColor: border }]}>
      <View style={[styles.previewCard, { backgroundColor: surface }]}>
        <View style={styles.previewHeader}>
          <Logo width={34} theme={theme} />
          <View style={styles.dots}>
            {rating.map((color) => (
              <ColorDot key={color} color={color} size={6} />
            ))}
          </View>
        </View>
        {BAR_WIDTHS.map((width, index) => (
          <View key={width} style={[styles.bar, { backgroundColor: surfaceMuted }]}>
            <View style={[styles.bar, { backgroundColor: chart[index], width }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

interface ThemeOptionProps {
  name: ThemeName;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function ThemeOption({
  name,
  isSelected,
  isLocked,
  onPress,
}: ThemeOptionProps): ReactElement {
  const { t } = useI18n();
  const label = t(`settings.theme.names.${name}`);
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? t("common.membersOnly", { name: label }) : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.ring(isSelected)}>
        <ThemePreview name={name} />
      </View>
      <View style={styles.caption}>
        <Text variant="labelStrong">{label}</Text>
        {isLocked && <Icon name="lock-closed" size={14} color="textMuted" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: { gap: 2, paddingHorizontal: 1, width: "50%" },
  ring: (isSelected: boolean) => ({
    borderColor: isSelected ? theme.colors.primary : "transparent",
    borderCurve: "continuous",
    borderRadius: 29,
    borderWidth: 2,
    padding: 3,
  }),
  preview: { ...corners.card, borderWidth: 1, padding: spacing.md },
  previewCard: { ...corners.day, gap: spacing.sm, padding: spacing.md },
  previewHeader: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingBottom: 2,
  },
  dots: { flexDirection: "row", gap: 3 },
  bar: { ...corners.pill, height: 8 },
  caption: { alignItems: "center", flexDirection: "row", gap: 6, justifyContent: "center" },
}));
