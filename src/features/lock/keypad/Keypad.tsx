import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { corners, fonts, spacing } from "../../../styles/tokens";
import { usePasscodeLayout } from "./usePasscodeLayout";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

export interface KeypadKey {
  label: string;
  /** Drawn instead of `label`. */
  icon?: IconName;
  onPress: () => void;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of 0. */
  extraKey?: KeypadKey;
  isDisabled?: boolean;
}

/** The app draws its own keypad, so no system keyboard sees the passcode. */
export function Keypad({ onDigit, onDelete, extraKey, isDisabled }: KeypadProps): ReactElement {
  const { t } = useI18n();
  const { haptics } = useServices();
  const { isCompact, keySize } = usePasscodeLayout();

  function renderKey({ label, icon, onPress }: KeypadKey): ReactElement {
    return (
      <Touchable
        key={label}
        aria-label={label}
        disabled={isDisabled}
        hitSlop={spacing.xs}
        onPress={() => {
          haptics.playEffect("selection");
          onPress();
        }}
        style={[styles.key(keySize), !icon && styles.digitKey]}
      >
        {icon ? (
          <Icon name={icon} size={26} color="textSecondary" />
        ) : (
          <Text maxFontSizeMultiplier={1.3} style={styles.digit(keySize)}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  function renderDigitKey(digit: string): ReactElement {
    return renderKey({ label: digit, onPress: () => onDigit(digit) });
  }

  return (
    <View style={styles.keypad(isCompact, isDisabled)}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? renderKey(extraKey) : <View style={styles.key(keySize)} />}
        {renderDigitKey("0")}
        {renderKey({ label: t("lock.keypad.deleteDigit"), icon: "backspace", onPress: onDelete })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  keypad: (isCompact: boolean, isDisabled?: boolean) => ({
    gap: isCompact ? spacing.sm : spacing.lg,
    opacity: isDisabled ? 0.35 : 1,
  }),
  row: { flexDirection: "row", gap: 26 },
  key: (size: number) => ({
    ...corners.pill,
    alignItems: "center",
    height: size,
    justifyContent: "center",
    width: size,
  }),
  digitKey: { backgroundColor: theme.colors.surface },
  digit: (keySize: number) => ({
    fontFamily: fonts.regular,
    fontSize: keySize < 60 ? 24 : 30,
    lineHeight: 36,
  }),
}));
