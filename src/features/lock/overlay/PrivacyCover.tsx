import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Logo } from "../../../components/Logo";

const FILL_PARENT = { inset: 0, position: "absolute" } as const;

/** What the app switcher shows. The fill is opaque, so privacy does not depend on the blur. */
export function PrivacyCover(): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden testID="privacy-cover" style={[styles.layer, styles.fill]}>
      <View style={styles.backdrop}>
        <Logo width={720} />
      </View>
      <BlurView intensity={100} tint={theme.colorScheme} style={FILL_PARENT} />
      <View style={styles.layer}>
        <Logo width={96} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { ...FILL_PARENT, alignItems: "center", justifyContent: "center" },
  fill: { backgroundColor: theme.colors.background, overflow: "hidden" },
  backdrop: { opacity: 0.5 },
}));
