import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { useI18n } from "../../../i18n";
import { PasswordField } from "../PasswordField";
import { ImportFrame } from "./ImportFrame";
import { StepHeading } from "./StepHeading";

interface PasswordStepProps {
  fileName: string;
  /** Resolves `false` for a wrong password. */
  onUnlock: (password: string) => Promise<boolean>;
}

export function PasswordStep({ fileName, onUnlock }: PasswordStepProps): ReactElement {
  const { t } = useI18n();
  const [password, setPassword] = useState("");
  const mutation = useMutation({ mutationFn: () => onUnlock(password) });

  function submitForm(): void {
    if (password !== "" && !mutation.isPending) mutation.mutate();
  }

  const footer = (
    <Button
      label={t("backup.password.open")}
      isDisabled={password === ""}
      isBusy={mutation.isPending}
      onPress={submitForm}
    />
  );
  return (
    <ImportFrame footer={footer}>
      <StepHeading
        fileName={fileName}
        title={t("backup.password.enterTitle")}
        message={t("backup.password.enterMessage")}
      />
      <PasswordField
        label={t("backup.password.label")}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitForm}
        error={mutation.data === false ? t("backup.password.wrong") : undefined}
      />
    </ImportFrame>
  );
}
