import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { SelectionMark } from "./SelectionMark";
import { Text } from "./Text";
import { Toggle } from "./Toggle";
import { Touchable } from "./Touchable";

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** Drawn before the label, such as an avatar. */
  leading?: ReactNode;
  isDanger?: boolean;
}

function getRowName({ label, description, value }: RowContentProps): string {
  return [label, description, value].filter(Boolean).join(", ");
}

function RowContent(props: RowContentProps): ReactElement {
  const { label, description, value, icon, leading, isDanger } = props;
  return (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDanger ? "danger" : "textSecondary"} />}
      <View style={styles.texts}>
        <View style={styles.label}>
          <Text color={isDanger ? "danger" : "textPrimary"}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {value}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable aria-label={getRowName(content)} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon name="chevron-right" size={16} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role: "checkbox" | "radio" | "switch";
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={getRowName(content)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {role === "switch" ? <Toggle isOn={isChecked} /> : <SelectionMark isChecked={isChecked} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    alignItems: "center",
    borderTopColor: theme.colors.surfaceMuted,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: sizes.listRow + 1,
    paddingVertical: spacing.sm,
  },
  texts: {
    alignItems: "center",
    columnGap: spacing.md,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  label: { flexShrink: 1 },
}));
