import { useMutation } from "@tanstack/react-query";

import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";

interface HealthSettings {
  openSettings: () => void;
  /** Set when the system screen did not open. */
  errorMessage: string | null;
}

export function useHealthSettings(): HealthSettings {
  const { t } = useI18n();
  const { health } = useServices();
  const mutation = useMutation({ mutationFn: () => health.openPermissionSettings() });
  return {
    openSettings: () => mutation.mutate(),
    errorMessage: mutation.isError ? t("health.settingsFailed") : null,
  };
}
