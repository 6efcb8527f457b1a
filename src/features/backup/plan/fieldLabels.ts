import type { CustomField } from "../../../domain/customField";
import { MAX_NAME_LENGTH } from "../../../domain/listItem";
import { getNameKey } from "../../../domain/text";

function appendNumber(label: string, number: number): string {
  const suffix = ` (${number})`;
  const characters = Array.from(label).slice(0, MAX_NAME_LENGTH - suffix.length);
  return characters.join("").trim() + suffix;
}

/**
 * Relabels each of `fileFields` whose label belongs to a field of another type, as "Mood (2)".
 * A numbered label of the same type is reused, so a repeated import matches the field it created.
 */
export function assignDistinctLabels(
  fileFields: CustomField[],
  storedFields: CustomField[],
): CustomField[] {
  const storedTypesById = new Map(storedFields.map(({ id, type }) => [id, type]));
  const typesByLabelKey = new Map(storedFields.map(({ label, type }) => [getNameKey(label), type]));
  const fileLabelKeys = new Set(fileFields.map(({ label }) => getNameKey(label)));

  function isLabelAvailable(label: string, field: CustomField): boolean {
    const key = getNameKey(label);
    const belongsToOtherFileField = label !== field.label && fileLabelKeys.has(key);
    return !belongsToOtherFileField && (typesByLabelKey.get(key) ?? field.type) === field.type;
  }

  return fileFields.map((field) => {
    if (storedTypesById.get(field.id) === field.type) return field;
    let { label } = field;
    for (let number = 2; !isLabelAvailable(label, field); number += 1) {
      label = appendNumber(field.label, number);
    }
    typesByLabelKey.set(getNameKey(label), field.type);
    return { ...field, label };
  });
}
