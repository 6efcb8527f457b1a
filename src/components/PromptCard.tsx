import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "../styles/tokens";
import { Button } from "./Button";
import { Card } from "./Card";
import { FeatureRow } from "./FeatureRow";
import { WriteError } from "./FieldError";
import type { IconName } from "./Icon";

interface PromptCardProps {
  icon: IconName;
  title: string;
  description: string;
  actionLabel: string;
  onAction: () => void;
  dismissLabel: string;
  onDismiss: () => void;
  /** The error of the write that dismisses the card. */
  dismissError: unknown;
}

/** A dismissible suggestion, such as setting up the lock or making a backup. */
export function PromptCard(props: PromptCardProps): ReactElement {
  return (
    <Card>
      <FeatureRow icon={props.icon} title={props.title} description={props.description} />
      <WriteError error={props.dismissError} />
      <View style={styles.actions}>
        <Button size="small" variant="text" label={props.dismissLabel} onPress={props.onDismiss} />
        <Button size="small" label={props.actionLabel} onPress={props.onAction} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, justifyContent: "flex-end" },
});
