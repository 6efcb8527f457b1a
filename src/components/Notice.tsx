import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { corners, spacing } from "../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface NoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A quiet, announced message with an optional link. */
export function Notice({ message, action }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.notice}>
      <Icon name="information-circle" color="textSecondary" />
      <View style={styles.texts}>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} hitSlop={spacing.md} onPress={action.onPress}>
            <Text variant="labelStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    ...corners.field,
    backgroundColor: theme.colors.surfaceMuted,
    flexDirection: "row",
    gap: 10,
    padding: 14,
  },
  texts: { alignItems: "flex-start", flex: 1, gap: 2 },
}));
