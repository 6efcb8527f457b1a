import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isDiskFullError } from "../db/database";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useI18n } from "../i18n";
import { spacing } from "../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="exclamation-circle" size={16} color="danger" />
      </View>
      <Text variant="label" color="danger">
        {message}
      </Text>
    </View>
  );
}

/** Explains a failed write. Pass a mutation's `error`. */
export function WriteError({ error }: { error: unknown }): ReactElement | null {
  const { t } = useI18n();
  if (!error) return null;
  const key = isDiskFullError(error) ? "common.errors.diskFull" : "common.errors.writeFailed";
  return <FieldError message={t(key)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: 2 },
});
