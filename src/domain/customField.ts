import { countCharacters } from "./text";

export const CUSTOM_FIELD_TYPES = ["text", "number", "bool"] as const;
export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export const MAX_CUSTOM_TEXT_LENGTH = 200;
/** A double holds every decimal number of up to 15 digits exactly. */
const MAX_CUSTOM_NUMBER_DIGITS = 15;

export interface CustomField {
  id: string;
  label: string;
  type: CustomFieldType;
  sortOrder: number;
}

export type CustomFieldDefinition = Omit<CustomField, "sortOrder">;

export interface CountedCustomField extends CustomField {
  /** The number of records that have a value in this field. */
  recordCount: number;
}

/**
 * Values by field id. An unset field has no entry. A stored number is in decimal notation with a
 * period, and a stored bool is "true" or "false".
 */
export type CustomValues = Record<string, string>;

export type CustomValueError = "tooLong" | "notNumber" | "notBool";

export type CustomValueResult =
  | { status: "unset" }
  | { status: "valid"; value: string }
  | { status: "invalid"; error: CustomValueError };

function parseCustomNumber(text: string, decimalSeparator: string): CustomValueResult {
  const value = text.normalize("NFKC").replace("−", "-").replace(decimalSeparator, ".");
  // In a decimal-comma locale "1.200" may mean 1200, so that spelling is refused, not guessed.
  const isAmbiguous = decimalSeparator !== "." && /^-?[1-9]\d{0,2}\.\d{3}$/.test(text);
  const storedValue = value.replace(/^(-?)\./, "$10.").replace(/\.$/, "");
  const digitCount = storedValue.replace(/\D/g, "").length;
  const isValid = /^-?(\d+\.?\d*|\.\d+)$/.test(value) && digitCount <= MAX_CUSTOM_NUMBER_DIGITS;
  return isValid && !isAmbiguous
    ? { status: "valid", value: storedValue }
    : { status: "invalid", error: "notNumber" };
}

/** Converts typed text to its stored form. Blank text means unset. */
export function parseCustomValue(
  type: CustomFieldType,
  typedText: string,
  decimalSeparator: string,
): CustomValueResult {
  const text = typedText.trim();
  if (text === "") return { status: "unset" };
  switch (type) {
    case "number":
      return parseCustomNumber(text, decimalSeparator);
    case "bool":
      return text === "true" || text === "false"
        ? { status: "valid", value: text }
        : { status: "invalid", error: "notBool" };
    case "text":
      return countCharacters(text) <= MAX_CUSTOM_TEXT_LENGTH
        ? { status: "valid", value: text }
        : { status: "invalid", error: "tooLong" };
  }
}

/** Converts a stored value to the text that the user reads and edits. */
export function formatCustomValue(
  type: CustomFieldType,
  storedValue: string,
  decimalSeparator: string,
): string {
  return type === "number" ? storedValue.replace(".", decimalSeparator) : storedValue;
}

/** Adds or removes the leading minus of a typed number. */
export function toggleSign(typedText: string): string {
  const text = typedText.trim();
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}
