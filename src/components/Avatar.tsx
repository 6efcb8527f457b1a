import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ItemLabel } from "../domain/listItem";
import { corners, sizes, withOpacity } from "../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface AvatarProps {
  /** Without an item, a neutral person icon is drawn. */
  item?: Pick<ItemLabel, "name" | "color" | "emoji">;
  size?: number;
}

/** Shows an item's emoji, or the first letter of its name, on a tint of its color. */
export function Avatar({ item, size = sizes.touchTarget }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={styles.circle(size, item?.color)}>
      {item ? (
        <Text variant="bodyStrong" allowFontScaling={false} style={styles.symbol(size)}>
          {item.emoji ?? Array.from(item.name)[0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" color="textSecondary" />
      )}
    </View>
  );
}

export function ColorDot({ color, size = 10 }: { color: string; size?: number }): ReactElement {
  return <View style={styles.dot(size, color)} />;
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, color?: string) => ({
    ...corners.pill,
    alignItems: "center",
    backgroundColor: color ? withOpacity(color, 0.24) : theme.colors.surfaceMuted,
    height: size,
    justifyContent: "center",
    width: size,
  }),
  symbol: (size: number) => ({
    fontSize: Math.round(size * 0.44),
    lineHeight: Math.round(size * 0.6),
  }),
  dot: (size: number, color: string) => ({
    ...corners.pill,
    backgroundColor: color,
    height: size,
    width: size,
  }),
}));
