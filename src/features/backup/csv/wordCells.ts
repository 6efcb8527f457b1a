import {
  type CustomFieldType,
  type CustomValueResult,
  parseCustomValue,
} from "../../../domain/customField";
import { type Protection, PROTECTION_METHODS } from "../../../domain/record";
import { foldForSearch } from "../../../domain/text";
import { messagesByLanguage } from "../../../i18n/messages";
import { PLACEHOLDER_PATTERN } from "./cellEscapes";

const ALL_MESSAGES = Object.values(messagesByLanguage).map((messages) => messages.common);

function indexWords<Value>(entries: [Value, string[]][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([value, words]) => words.map((word) => [foldForSearch(word), value] as const)),
  );
}

const YES_WORDS = ["y", "true", ...ALL_MESSAGES.map((messages) => messages.yes)];
const NO_WORDS = ["n", "false", ...ALL_MESSAGES.map((messages) => messages.no)];

const PROTECTION_SYNONYMS: Record<Protection, string[]> = {
  none: [...NO_WORDS, "nothing", "unprotected", "no protection"],
  condom: ["condoms", "preservativo"],
  pill: ["the pill", "pills"],
  iud: ["coil"],
  // "Yes" says that there was protection, but not which.
  other: [...YES_WORDS, "protected"],
};

const PROTECTION_BY_WORD = indexWords(
  PROTECTION_METHODS.map((method) => [
    method,
    [
      ...PROTECTION_SYNONYMS[method],
      ...ALL_MESSAGES.map((messages) => messages.protection[method]),
    ],
  ]),
);

// Spreadsheets translate TRUE and FALSE when they save a file again.
const BOOL_BY_WORD = indexWords([
  ["true", [...YES_WORDS, "1", "x", "wahr", "vrai", "verdadero", "verdadeiro", "истина"]],
  ["false", [...NO_WORDS, "0", "falsch", "faux", "falso", "ложь"]],
]);

export function isBlankCell(cell: string): boolean {
  return cell === "" || PLACEHOLDER_PATTERN.test(cell);
}

/** Recognizes a method by its name in any of the app's languages. */
export function parseProtection(cell: string): Protection | undefined {
  return PROTECTION_BY_WORD.get(foldForSearch(cell));
}

export function parseCustomCell(type: CustomFieldType, cell: string): CustomValueResult {
  if (type === "text") return parseCustomValue(type, cell, ".");
  if (isBlankCell(cell)) return { status: "unset" };
  if (type === "bool") {
    return parseCustomValue(type, BOOL_BY_WORD.get(foldForSearch(cell)) ?? cell, ".");
  }
  // "1,200" may mean 1200 or 1.2, so its comma is not taken as a decimal separator.
  const hasDecimalComma = cell.includes(",") && !/^-?[1-9]\d{0,2},\d{3}$/.test(cell);
  return parseCustomValue(type, cell, hasDecimalComma ? "," : ".");
}
