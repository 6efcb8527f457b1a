import fc from "fast-check";

import { getMatchExcerpt, splitByMatches, toSearchTerm } from "../../../src/domain/search";
import { foldForSearch } from "../../../src/domain/text";

function markMatches(text: string, typedText: string): string {
  return splitByMatches(text, toSearchTerm(typedText))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join("");
}

describe("splitByMatches", () => {
  test.each([
    ["every occurrence", "Rain, rain", "rain", "[Rain], [rain]"],
    ["a composed accent", "Émile", "emi", "[Émi]le"],
    ["a combining accent with its letter", "cafe\u0301 au lait", "cafe", "[cafe\u0301] au lait"],
    ["text after a letter that folds to two", "Straße am Meer", "meer", "Straße am [Meer]"],
    ["a whole ligature for one of its letters", "ﬁne", "i", "[ﬁ]ne"],
    ["a half-width kana with its voicing mark", "ﾍﾞｯﾄﾞで", "ベ", "[ﾍﾞ]ｯﾄﾞで"],
    ["a decomposed Hangul syllable", "\u1112\u1161\u11ab글", "한", "[\u1112\u1161\u11ab]글"],
    ["one Chinese character", "我爱你", "爱", "我[爱]你"],
    ["text after an emoji", "🌙 night", "night", "🌙 [night]"],
    ["a whole emoji sequence", "a 👩🏽‍🚀 b", "👩", "a [👩🏽‍🚀] b"],
    ["pattern characters literally", "a.* b", ".*", "a[.*] b"],
    ["nothing for blank text", "a b", " ", "a b"],
  ])("marks %s", (_description, text, typedText, expected) => {
    expect(markMatches(text, typedText)).toBe(expected);
  });

  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.constantFrom(
        ...Array.from("aeÉßİıΣςﬁйｶﾞかが한ㅎㅏㄴㄳ👩🏽 \n\u0301\u200d\u3099\u1112\u1161\u11ab"),
      ),
      fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    ),
    minLength: 1,
  });

  test("keeps the text and marks whatever the database would match", () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(), (text, offset) => {
        const foldedCharacters = Array.from(foldForSearch(text));
        const startIndex = offset % foldedCharacters.length;
        const searchTerm = foldedCharacters.slice(startIndex, startIndex + 2).join("");
        fc.pre(searchTerm !== "");
        const segments = splitByMatches(text, searchTerm);
        expect(segments.map((segment) => segment.text).join("")).toBe(text);
        expect(foldForSearch(segments.find(({ isMatch }) => isMatch)?.text ?? "")).toContain(
          searchTerm,
        );
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});

describe("getMatchExcerpt", () => {
  test("keeps a short note whole", () => {
    expect(getMatchExcerpt("Rain all morning.", "all")).toBe("Rain all morning.");
  });

  test("cuts a long note between words around the match", () => {
    const notes = `${"before ".repeat(100)}Café${" afterwards".repeat(100)}`;
    expect(getMatchExcerpt(notes, "cafe")).toBe(
      "…before before before before before Café afterwards afterwards afterwards…",
    );
  });

  test("cuts text without spaces between characters", () => {
    expect(getMatchExcerpt(`${"🌙".repeat(100)}爱`, "爱")).toBe(`…${"🌙".repeat(40)}爱`);
  });

  test("replaces line breaks with spaces", () => {
    expect(getMatchExcerpt("one\n\ntwo\nthree", "three")).toBe("one two three");
  });

  test("returns null without a match", () => {
    expect(getMatchExcerpt("Rain", "sun")).toBeNull();
  });
});
