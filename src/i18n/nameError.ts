import type { Translate } from ".";
import { MAX_NAME_LENGTH, type NameValidation } from "../domain/listItem";

/** Returns the message for an invalid name, or `undefined` for a valid one. */
export function getNameError(
  t: Translate,
  validation: NameValidation<{ name: string; archived?: boolean }>,
): string | undefined {
  switch (validation.status) {
    case "valid":
      return undefined;
    case "empty":
      return t("common.itemName.empty");
    case "tooLong":
      return t("common.itemName.tooLong", { max: MAX_NAME_LENGTH });
    case "duplicate": {
      const { name, archived } = validation.existingItem;
      return t(archived ? "common.itemName.archived" : "common.itemName.duplicate", { name });
    }
  }
}
