import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { corners, sizes } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  size?: number;
}

export function IconBadge({ icon, size = sizes.touchTarget }: IconBadgeProps): ReactElement {
  return (
    <View style={styles.badge(size)}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (size: number) => ({
    ...corners.pill,
    alignItems: "center",
    backgroundColor: theme.colors.accentSubtle,
    height: size,
    justifyContent: "center",
    width: size,
  }),
}));
