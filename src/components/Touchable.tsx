import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useIsConcealed } from "../hooks/useIsConcealed";

interface TouchableProps extends Omit<PressableProps, "style"> {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires an accessible name and dims while pressed. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  // A hardware keyboard can reach a control that is hidden behind the lock.
  const isDisabled = useIsConcealed() || props.disabled;
  return (
    <Pressable
      role={role}
      {...props}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
