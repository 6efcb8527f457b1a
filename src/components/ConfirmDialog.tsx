import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useExclusiveTask } from "../hooks/useExclusiveTask";
import { useI18n } from "../i18n";
import { spacing } from "../styles/tokens";
import { Button } from "./Button";
import { WriteError } from "./FieldError";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmActionsProps {
  confirmLabel: string;
  /** The dialog stays open and shows the error when this rejects. It closes through `isOpen`. */
  onConfirm: () => Promise<unknown> | void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

function ConfirmActions({
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = true,
  isConfirmDisabled,
}: ConfirmActionsProps): ReactElement {
  const { t } = useI18n();
  const [error, setError] = useState<unknown>(null);
  const runExclusively = useExclusiveTask();

  async function runConfirmation(): Promise<void> {
    setError(null);
    await onConfirm();
  }

  return (
    <View style={styles.actions}>
      <WriteError error={error} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isDisabled={isConfirmDisabled}
        onPress={() => void runExclusively(runConfirmation).catch(setError)}
      />
      <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
    </View>
  );
}

interface ConfirmDialogProps extends ConfirmActionsProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** Extra content between the message and the buttons. */
  children?: ReactNode;
}

/** The app's one confirmation. It is drawn in the tree, so the lock covers it. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  children,
  ...actionProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} closeControl="none" onClose={actionProps.onCancel}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ConfirmActions {...actionProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});
