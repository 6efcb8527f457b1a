import { type Rating, RATINGS } from "../../../domain/record";
import { isWithinLimits, type NumberField } from "../../../domain/recordValidation";
import { foldForSearch } from "../../../domain/text";

/** Parses "4", "4.0", "4,0" or "4.0e+00". Gives `NaN` for anything else. */
export function parseDecimal(text: string): number {
  return /^\+?\d+([.,]\d+)?(e[+-]?\d+)?$/.test(text) ? Number(text.replace(",", ".")) : Number.NaN;
}

/**
 * Parses a whole number. "1,200" may hold a decimal or a thousands separator, so it gives `NaN`
 * unless exactly one reading is valid for `field`.
 */
export function parseFieldNumber(field: NumberField, cell: string): number {
  const text = foldForSearch(cell).replace(/ ?(k?cal|calories|bpm)$/, "");
  if (!/^[1-9]\d{0,2}[.,' ]\d{3}$/.test(text)) return parseDecimal(text);
  const [value = Number.NaN, otherValue] = [
    parseDecimal(text),
    Number(text.replace(/\D/, "")),
  ].filter((reading) => isWithinLimits(field, reading));
  return otherValue === undefined ? value : Number.NaN;
}

/** Parses "4", "4,0", "4/5", "4 stars" or a row of stars or hearts. */
export function parseRating(cell: string): Rating | undefined {
  const text = foldForSearch(cell).replaceAll("\ufe0f", "");
  const value = /^[★⭐*♥❤]+[☆♡]*$/.test(text)
    ? text.replace(/[☆♡]/g, "").length
    : parseDecimal(text.replace(/ ?((\/|of|out of) ?5|stars?|[★⭐*])$/, ""));
  return RATINGS.find((rating) => rating === value);
}
