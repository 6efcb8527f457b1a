import { CUSTOM_FIELD_TYPES, type CustomField } from "../../../domain/customField";

/** Matches what people type for "nothing to enter". "Na" is left out because it is a name. */
export const PLACEHOLDER_PATTERN = /^(?:[-–—]+|[nN]\/[aA]|NA|na)$/;

/**
 * Matches text that a spreadsheet would run, and text that starts with the apostrophe that
 * escapes it. A plain negative number is neither.
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*['=+\-@＝＋－＠]/;

/** Matches the text that the export prefixes with an apostrophe to mark it as literal. */
export const NEEDS_ESCAPE_PATTERN = new RegExp(
  `${FORMULA_PATTERN.source}|${PLACEHOLDER_PATTERN.source}`,
);

/** Removes the apostrophe that the export puts before text that matches `NEEDS_ESCAPE_PATTERN`. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

const LIST_SEPARATORS = "|,;、，\n";
const RESERVED_CHARACTER = new RegExp(`[\\\\${LIST_SEPARATORS}]`, "g");
const ESCAPED_CHARACTER = new RegExp(`\\\\(${RESERVED_CHARACTER.source})`, "g");
const LIST_ENTRY = new RegExp(`(?:${ESCAPED_CHARACTER.source}|[^${LIST_SEPARATORS}])+`, "g");

/** Joins names for one cell. A backslash escapes a separator or a backslash inside a name. */
export function joinNames(names: string[]): string {
  return names.map((name) => name.replace(RESERVED_CHARACTER, "\\$&")).join(" | ");
}

export function splitNames(cell: string): string[] {
  return (cell.match(LIST_ENTRY) ?? []).map((entry) => entry.replace(ESCAPED_CHARACTER, "$1"));
}

type FieldDefinition = Pick<CustomField, "label" | "type">;

/** The type in the title keeps a field apart from a built-in column with the same name. */
export function formatFieldTitle({ label, type }: FieldDefinition): string {
  return `${label} [${type}]`;
}

export function parseFieldTitle(title: string): FieldDefinition | null {
  const [, label, typeName] = /^(.+) \[(\w+)\]$/s.exec(title) ?? [];
  const type = CUSTOM_FIELD_TYPES.find((candidate) => candidate === typeName?.toLowerCase());
  return label && type ? { label, type } : null;
}
