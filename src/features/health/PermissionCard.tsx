import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { FieldError } from "../../components/FieldError";
import { IconBadge } from "../../components/IconBadge";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useI18n } from "../../i18n";
import type { PermissionState } from "../../services/health";
import { useMembershipGate } from "../membership";
import { usePermissionRequest } from "./useHealthPermission";
import { useHealthSettings } from "./useHealthSettings";

/** Anyone can review a permission that exists; only a member is asked for a new one. */
export function PermissionCard({ permission }: { permission: PermissionState }): ReactElement {
  const { t } = useI18n();
  const isMember = useMembershipAccess();
  const runAsMember = useMembershipGate();
  const requestMutation = useMutation({ mutationFn: usePermissionRequest() });
  const { openSettings, errorMessage } = useHealthSettings();
  const isAnswered = permission !== "notRequested" && permission !== "unavailable";

  return (
    <Card>
      <EmptyState
        illustration={
          <IconBadge icon={permission === "granted" ? "check-circle" : "heart"} size={56} />
        }
        title={t(`health.permission.${permission}.title`)}
        message={t(`health.permission.${permission}.message`)}
      >
        {permission === "notRequested" && (
          <Button
            size="small"
            icon={isMember ? undefined : "lock-closed"}
            label={t("health.allow")}
            isBusy={requestMutation.isPending}
            onPress={() => runAsMember(() => requestMutation.mutate())}
          />
        )}
        {isAnswered && (
          <Button
            size="small"
            variant={permission === "denied" ? "primary" : "secondary"}
            label={t("health.openSettings")}
            onPress={openSettings}
          />
        )}
      </EmptyState>
      <FieldError message={requestMutation.isError ? t("health.requestFailed") : errorMessage} />
    </Card>
  );
}
