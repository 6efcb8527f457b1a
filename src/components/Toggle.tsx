import type { ReactElement } from "react";
import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { StyleSheet } from "react-native-unistyles";

import { useEaseTransition } from "../hooks/useEaseTransition";
import { corners } from "../styles/tokens";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 18;

/** Decorative: the row around it is the switch. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const transition = useEaseTransition();
  return (
    <View style={styles.track(isOn)}>
      <EaseView animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }} transition={transition}>
        <View style={styles.thumb} />
      </EaseView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    ...corners.pill,
    alignItems: "flex-start",
    backgroundColor: isOn ? theme.colors.accent : theme.colors.textDisabled,
    padding: 2,
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
  }),
  thumb: {
    ...corners.pill,
    backgroundColor: theme.colors.surface,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
}));
