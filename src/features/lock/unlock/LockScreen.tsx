import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Logo } from "../../../components/Logo";
import { useI18n } from "../../../i18n";
import { LegalSheet } from "../../legal";
import { DeleteAllDataDialog } from "../DeleteAllDataDialog";
import { PasscodeFrame } from "../keypad/PasscodeFrame";
import { useLockActions, useLockState } from "../useLockStore";
import { CredentialEntry } from "./CredentialEntry";
import { ForgotPasscodeSheet } from "./ForgotPasscodeSheet";

export function LockScreen(): ReactElement {
  const { t } = useI18n();
  const { loadCredentials } = useLockActions();
  const status = useLockState((state) => state.passcode.status);
  const [openSheet, setOpenSheet] = useState<"forgot" | "deletion" | "disclaimer" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const links = (
    <>
      <Button
        size="small"
        variant="text"
        label={t(status === "missing" ? "lock.deletion.action" : "lock.forgot.title")}
        onPress={() => setOpenSheet("forgot")}
      />
      <Button
        size="small"
        variant="text"
        label={t("legal.disclaimer.title")}
        onPress={() => setOpenSheet("disclaimer")}
      />
    </>
  );

  return (
    <PasscodeFrame links={links}>
      {status === "missing" || status === "unreadable" ? (
        <EmptyState
          illustration={<Logo width={64} />}
          title={t(`lock.entry.${status}Title`)}
          message={t(`lock.entry.${status}Message`)}
        >
          <Button size="small" label={t("common.retry")} onPress={() => void loadCredentials()} />
        </EmptyState>
      ) : (
        <CredentialEntry title={t("lock.entry.title")} allowsBiometrics />
      )}
      <ForgotPasscodeSheet
        isOpen={openSheet === "forgot"}
        onOwnerConfirmed={() => setOpenSheet("deletion")}
        onClose={closeSheet}
      />
      <DeleteAllDataDialog isOpen={openSheet === "deletion"} onClose={closeSheet} />
      <LegalSheet document="disclaimer" isOpen={openSheet === "disclaimer"} onClose={closeSheet} />
    </PasscodeFrame>
  );
}
