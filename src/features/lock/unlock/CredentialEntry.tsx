import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Logo } from "../../../components/Logo";
import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { PasscodeInput } from "../keypad/PasscodeInput";
import { usePasscodeLayout } from "../keypad/usePasscodeLayout";
import { useLockActions, useLockState } from "../useLockStore";
import { EntryStatus } from "./EntryStatus";
import { useBiometricKey } from "./useBiometricKey";
import { useCooldownSeconds } from "./useCooldownSeconds";

interface CredentialEntryProps {
  title: string;
  hint?: string;
  allowsBiometrics: boolean;
}

/** Asks for biometrics once, then for the passcode. Renders nothing without a passcode secret. */
export function CredentialEntry({
  title,
  hint,
  allowsBiometrics,
}: CredentialEntryProps): ReactElement | null {
  const { t } = useI18n();
  const { isCompact } = usePasscodeLayout();
  const { submitPasscode } = useLockActions();
  const passcode = useLockState((state) => state.passcode);
  const lifecycle = useLockState((state) => state.lock.lifecycle);
  const isDelayed = useLockState((state) => state.attemptStatus === "delayed");
  const cooldownSeconds = useCooldownSeconds();
  const biometricKey = useBiometricKey();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The system prompt itself makes the app inactive, so prompting on every `active` would loop.
  const hasPromptedRef = useRef(false);
  const canPrompt = allowsBiometrics && biometricKey !== undefined && lifecycle === "active";
  const promptForBiometrics = useEffectEvent(() => biometricKey?.onPress());
  useEffect(() => {
    if (!canPrompt || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    promptForBiometrics();
  }, [canPrompt]);

  async function checkDigits(digits: string): Promise<boolean> {
    setErrorMessage(null);
    const result = await submitPasscode(digits).catch(() => "failed" as const);
    if (result === "rejected") setErrorMessage(t("lock.entry.wrong"));
    if (result === "failed") setErrorMessage(t("lock.entry.failed"));
    return result !== "rejected";
  }

  if (passcode.status !== "ready") return null;
  return (
    <>
      <Logo width={isCompact ? 44 : 64} />
      <View style={styles.texts(isCompact)}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <EntryStatus cooldownSeconds={cooldownSeconds} errorMessage={errorMessage} hint={hint} />
      </View>
      <PasscodeInput
        // Digits that were typed before the app left the foreground are discarded.
        key={String(lifecycle === "background")}
        digitCount={passcode.secret.digitCount}
        onComplete={checkDigits}
        extraKey={allowsBiometrics ? biometricKey : undefined}
        isDisabled={cooldownSeconds > 0 || isDelayed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  texts: (isCompact: boolean) => ({
    gap: spacing.xs,
    marginTop: isCompact ? spacing.sm : spacing.lg,
    maxWidth: 340,
    // Reserves two lines of status text, so that a message does not move the keys.
    minHeight: 84,
    paddingBottom: spacing.md,
  }),
});
