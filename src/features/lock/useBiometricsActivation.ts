import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useI18n } from "../../i18n";
import { useLockActions } from "./useLockStore";

/** Turns biometrics on after a successful prompt. The mutation's data is `false` if that fails. */
export function useBiometricsActivation(): UseMutationResult<boolean, Error, void> {
  const { t } = useI18n();
  const { enableBiometrics } = useLockActions();
  return useMutation({
    mutationFn: () =>
      enableBiometrics({
        message: t("lock.entry.verificationTitle"),
        cancelLabel: t("common.cancel"),
      }),
  });
}
