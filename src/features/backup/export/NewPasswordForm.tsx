import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useI18n } from "../../../i18n";
import { PasswordField } from "../PasswordField";
import { MIN_PASSWORD_LENGTH, validatePassword } from "./passwordValidation";

export function NewPasswordForm({
  onSubmit,
}: {
  onSubmit: (password: string) => void;
}): ReactElement {
  const { t } = useI18n();
  const [password, setPassword] = useState("");
  const [repetition, setRepetition] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = validatePassword(password, repetition);
  const message =
    isSubmitted && error ? t(`backup.password.${error}`, { min: MIN_PASSWORD_LENGTH }) : undefined;

  function submitForm(): void {
    setIsSubmitted(true);
    if (error === null) onSubmit(password);
  }

  return (
    <>
      <Notice message={t("backup.password.warning")} />
      <PasswordField
        label={t("backup.password.label")}
        value={password}
        onChangeText={setPassword}
        error={error === "mismatch" ? undefined : message}
      />
      <PasswordField
        label={t("backup.password.repeatLabel")}
        value={repetition}
        onChangeText={setRepetition}
        onSubmitEditing={submitForm}
        error={error === "mismatch" ? message : undefined}
      />
      <Button label={t("backup.password.create")} onPress={submitForm} />
    </>
  );
}
