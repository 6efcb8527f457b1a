/** Counts Unicode code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims, collapses inner whitespace and composes accents, so equal-looking names are equal. */
export function normalizeName(name: string): string {
  return name.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Folds case in every script. The uppercase step maps "ß" to "ss". */
function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll("ς", "σ");
}

/** Returns the key under which names are unique: case is ignored, accents are not. */
export function getNameKey(name: string): string {
  return foldCase(normalizeName(name)).normalize("NFC");
}

/**
 * Folds case, accents and character width for search. Stored `*_folded` columns hold this
 * function's output, so a change to it needs a migration.
 */
export function foldForSearch(text: string): string {
  return foldCase(text.normalize("NFKD"))
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
}

/** Parses digits, including full-width ones. Returns `null` for anything else. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
