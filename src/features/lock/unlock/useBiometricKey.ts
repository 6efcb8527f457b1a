import { useSetting } from "../../../hooks/useSettings";
import { useI18n } from "../../../i18n";
import { BIOMETRIC_ICONS } from "../biometricIcons";
import type { KeypadKey } from "../keypad/Keypad";
import { useLockActions, useLockState } from "../useLockStore";

/** Returns the control that prompts for biometrics, or `undefined` when they cannot unlock. */
export function useBiometricKey(): KeypadKey | undefined {
  const { t } = useI18n();
  const { submitBiometrics } = useLockActions();
  const isEnabled = useSetting("biometricsEnabled");
  const isLocked = useLockState((state) => state.lock.phase === "locked");
  const kind = useLockState((state) =>
    state.passcode.status === "ready" && !state.hasEnrollmentChanged ? state.biometricKind : null,
  );
  if (!isEnabled || kind === null) return undefined;

  const message = t(isLocked ? "lock.biometrics.unlockPrompt" : "lock.entry.verificationTitle");
  return {
    label: t(`lock.biometrics.${kind}.use`),
    icon: BIOMETRIC_ICONS[kind],
    onPress: () =>
      void submitBiometrics({ message, cancelLabel: t("lock.biometrics.usePasscode") }),
  };
}
