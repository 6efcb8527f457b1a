import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import type { RecordDraft } from "../../domain/recordDraft";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";
import { useMembershipGate } from "../membership";
import { HealthResultMessage } from "./HealthResultMessage";
import { applyHealthValues, getDraftRange, isSameWindow } from "./healthValues";
import { readHealth } from "./readHealth";
import { usePermissionRequest } from "./useHealthPermission";

interface HealthImportProps {
  draft: RecordDraft;
  updateDraft: (getNextDraft: (draft: RecordDraft) => RecordDraft) => void;
}

/** The import button and its result. A result counts only for the time that it was read for. */
export function HealthImport({ draft, updateDraft }: HealthImportProps): ReactElement {
  const { t } = useI18n();
  const { health } = useServices();
  const isMember = useMembershipAccess();
  const runAsMember = useMembershipGate();
  const requestPermission = usePermissionRequest();
  const mutation = useMutation({
    mutationFn: (source: RecordDraft) =>
      readHealth(health, requestPermission, getDraftRange(source)),
    onSuccess(result, source) {
      if (result.status !== "read") return;
      updateDraft((current) =>
        isSameWindow(current, source) ? applyHealthValues(current, result.values) : current,
      );
    },
  });
  const isResultCurrent = mutation.isSuccess && isSameWindow(draft, mutation.variables);

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon={isMember ? "arrow-down-tray" : "lock-closed"}
        label={t("health.import")}
        isBusy={mutation.isPending}
        onPress={() => runAsMember(() => mutation.mutate(draft))}
      />
      {isResultCurrent && <HealthResultMessage result={mutation.data} />}
      {mutation.isError && <FieldError message={t("health.result.failed")} />}
    </>
  );
}
