import type { ReactElement, ReactNode } from "react";

import { useI18n } from "../../../i18n";
import { PasscodeFrame } from "../keypad/PasscodeFrame";
import { CredentialEntry } from "./CredentialEntry";

interface VerificationScreenProps {
  allowsBiometrics: boolean;
  headerAction: ReactNode;
}

/** Asks for a credential before a sensitive action in the unlocked app. */
export function VerificationScreen({
  allowsBiometrics,
  headerAction,
}: VerificationScreenProps): ReactElement {
  const { t } = useI18n();
  return (
    <PasscodeFrame headerAction={headerAction}>
      <CredentialEntry
        title={t("lock.entry.verificationTitle")}
        hint={t("lock.entry.verificationHint")}
        allowsBiometrics={allowsBiometrics}
      />
    </PasscodeFrame>
  );
}
