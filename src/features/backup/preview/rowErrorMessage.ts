import { MAX_CUSTOM_TEXT_LENGTH } from "../../../domain/customField";
import { MAX_NAME_LENGTH } from "../../../domain/listItem";
import { PROTECTION_METHODS } from "../../../domain/record";
import { EARLIEST_START_YEAR, MAX_NOTES_LENGTH } from "../../../domain/recordValidation";
import type { I18n } from "../../../i18n";
import { getNumberError } from "../../../i18n/numberError";
import type { RowErrorReason } from "../source/rowError";

export function getRowErrorMessage({ t, formatNumber }: I18n, reason: RowErrorReason): string {
  switch (reason) {
    case "durationMin":
    case "calories":
    case "hrAvg":
    case "hrMax":
      return getNumberError(t, reason, { [reason]: "outOfRange" }) ?? "";
    case "belowAverage":
    case "future":
      return t(`editor.errors.${reason}`);
    case "tooEarly":
      return t("editor.errors.tooEarly", { year: String(EARLIEST_START_YEAR) });
    case "notNumber":
      return t("editor.errors.notNumber", { example: formatNumber(7.5, 1) });
    case "textTooLong":
      return t("editor.errors.textTooLong", { max: MAX_CUSTOM_TEXT_LENGTH });
    case "notesTooLong":
      return t("backup.rowErrors.notesTooLong", { max: MAX_NOTES_LENGTH });
    case "nameTooLong":
      return t("backup.rowErrors.nameTooLong", { max: MAX_NAME_LENGTH });
    case "protection": {
      const names = PROTECTION_METHODS.map((method) => t(`common.protection.${method}`));
      return t("backup.rowErrors.protection", { names: names.join(t("common.listSeparator")) });
    }
    default:
      return t(`backup.rowErrors.${reason}`);
  }
}
