import type { ReactElement } from "react";

import { FieldError } from "../../components/FieldError";
import { Notice } from "../../components/Notice";
import { BODY_FIELDS } from "../../domain/record";
import { isWithinLimits, NUMBER_LIMITS } from "../../domain/recordValidation";
import { type Translate, useI18n } from "../../i18n";
import type { HealthValues } from "./healthValues";
import type { HealthResult } from "./readHealth";
import { useHealthSettings } from "./useHealthSettings";

/** Names each value that was left out, or else says which kinds were imported. */
function describeValues(t: Translate, values: HealthValues): string {
  const rangeMessages = BODY_FIELDS.flatMap((field) => {
    const value = values[field];
    if (value === undefined || isWithinLimits(field, value)) return [];
    return t(`health.outOfRange.${field}`, { value, ...NUMBER_LIMITS[field] });
  });
  if (rangeMessages.length > 0) return rangeMessages.join("\n");
  if (values.hrAvg === undefined) return t("health.result.noHeartRate");
  return t(values.calories === undefined ? "health.result.noCalories" : "health.result.imported");
}

function SettingsNotice({ message }: { message: string }): ReactElement {
  const { t } = useI18n();
  const { openSettings, errorMessage } = useHealthSettings();
  return (
    <>
      <Notice
        message={message}
        action={{ label: t("health.openSettings"), onPress: openSettings }}
      />
      <FieldError message={errorMessage} />
    </>
  );
}

export function HealthResultMessage({ result }: { result: HealthResult }): ReactElement {
  const { t } = useI18n();
  switch (result.status) {
    case "read":
      return <Notice message={describeValues(t, result.values)} />;
    case "denied":
      return <SettingsNotice message={t("health.result.denied")} />;
    case "noDataOrDenied":
      return (
        <SettingsNotice message={`${t("health.result.noData")}\n${t("health.result.denied")}`} />
      );
    default:
      return <Notice message={t(`health.result.${result.status}`)} />;
  }
}
