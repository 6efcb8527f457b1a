import type { ReactElement } from "react";

import { Button } from "../../../components/Button";
import { useSettingsMutation } from "../../../hooks/useSettings";
import { useI18n } from "../../../i18n";
import { NewPasscodeForm } from "./NewPasscodeForm";

/** The offer after the age gate. The root navigator leaves it when `lockOffer` changes. */
export function LockSetupScreen(): ReactElement {
  const { t } = useI18n();
  const settingsMutation = useSettingsMutation();
  return (
    <NewPasscodeForm
      headerError={settingsMutation.error}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t("lock.setup.skip")}
          onPress={() => settingsMutation.mutate({ lockOffer: "reminder" })}
        />
      }
    />
  );
}
