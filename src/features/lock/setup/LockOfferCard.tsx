import type { ReactElement } from "react";

import { PromptCard } from "../../../components/PromptCard";
import { useFirstRecordStart } from "../../../hooks/useFirstRecordStart";
import { useSetting, useSettingsMutation } from "../../../hooks/useSettings";
import { useI18n } from "../../../i18n";
import { useLockActions } from "../useLockStore";

/** Repeats a skipped lock offer once the diary has a record. */
export function LockOfferCard(): ReactElement | null {
  const { t } = useI18n();
  const { requestNewPasscode } = useLockActions();
  const lockOffer = useSetting("lockOffer");
  const hasRecord = Boolean(useFirstRecordStart().data);
  const settingsMutation = useSettingsMutation();
  if (lockOffer !== "reminder" || !hasRecord) return null;
  return (
    <PromptCard
      icon="lock-closed"
      title={t("lock.offer.title")}
      description={t("lock.offer.description")}
      actionLabel={t("lock.offer.action")}
      onAction={() => void requestNewPasscode()}
      dismissLabel={t("lock.setup.notNow")}
      onDismiss={() => settingsMutation.mutate({ lockOffer: "finished" })}
      dismissError={settingsMutation.error}
    />
  );
}
