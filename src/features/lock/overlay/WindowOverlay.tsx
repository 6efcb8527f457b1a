import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { StyleSheet } from "react-native-unistyles";

/** Fills the window. On iOS it also covers any view controller that is presented when it mounts. */
export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  const overlay = <View style={styles.overlay}>{children}</View>;
  if (Platform.OS !== "ios") return overlay;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{overlay}</FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { inset: 0, position: "absolute" },
});
