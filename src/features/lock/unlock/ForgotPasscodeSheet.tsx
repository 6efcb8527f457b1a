import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { useBiometricKey } from "./useBiometricKey";
import { useCooldownSeconds } from "./useCooldownSeconds";

interface ResetOptionsProps {
  /** Called after the device credential was given, or at once when the device has none. */
  onOwnerConfirmed: () => void;
}

function ResetOptions({ onOwnerConfirmed }: ResetOptionsProps): ReactElement {
  const { t } = useI18n();
  const { biometrics } = useServices();
  const biometricKey = useBiometricKey();
  const cooldownSeconds = useCooldownSeconds();
  const ownerCheck = useMutation({
    mutationFn: () =>
      biometrics.authenticateDeviceOwner({
        message: t("lock.forgot.ownerPrompt"),
        cancelLabel: t("common.cancel"),
      }),
    onSuccess(result) {
      if (result !== "failure") onOwnerConfirmed();
    },
  });

  return (
    <>
      <Text color="textSecondary">{t("lock.forgot.message")}</Text>
      {biometricKey && <Notice message={t("lock.forgot.biometricsHint")} />}
      {biometricKey && <Button {...biometricKey} isDisabled={cooldownSeconds > 0} />}
      {ownerCheck.data === "failure" && <FieldError message={t("lock.forgot.ownerFailed")} />}
      <Button
        variant={biometricKey ? "dangerText" : "danger"}
        label={t("lock.deletion.action")}
        isBusy={ownerCheck.isPending}
        onPress={() => ownerCheck.mutate()}
      />
    </>
  );
}

interface ForgotPasscodeSheetProps extends ResetOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ForgotPasscodeSheet({
  onOwnerConfirmed,
  ...sheetProps
}: ForgotPasscodeSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet {...sheetProps} title={t("lock.forgot.title")}>
      <ResetOptions onOwnerConfirmed={onOwnerConfirmed} />
    </Sheet>
  );
}
