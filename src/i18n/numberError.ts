import type { Translate } from ".";
import { NUMBER_LIMITS, type NumberField, type RecordErrors } from "../domain/recordValidation";

/** Returns the message for the error of a number field, if it has one. */
export function getNumberError(
  t: Translate,
  field: NumberField,
  errors: RecordErrors,
): string | undefined {
  if (errors[field] === "belowAverage") return t("editor.errors.belowAverage");
  return errors[field] && t(`editor.errors.${field}`, NUMBER_LIMITS[field]);
}
