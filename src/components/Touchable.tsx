import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useIsConcealed } from "../hooks/useIsConcealed";
import { useI18n } from "../i18n";

interface TouchableProps extends Omit<PressableProps, "style"> {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires an accessible name and dims while pressed. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  const { t } = useI18n();
  // React Native maps the tab role to no iOS trait, so VoiceOver reads it from the value.
  const roleValue = role === "tab" && Platform.OS === "ios" ? t("common.tabRole") : undefined;
  // A hardware keyboard can reach a control that is hidden behind the lock.
  const isDisabled = useIsConcealed() || props.disabled;
  return (
    <Pressable
      role={role}
      aria-valuetext={roleValue}
      {...props}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
