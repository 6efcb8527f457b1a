const MAX_LENGTH = 24;

/** Fits text from a file on one line, without splitting an emoji's surrogate pair. */
export function shortenText(text: string): string {
  const characters = Array.from(text.slice(0, MAX_LENGTH * 4).replace(/\s+/g, " "));
  return characters.slice(0, MAX_LENGTH).join("") + (characters.length > MAX_LENGTH ? "…" : "");
}
