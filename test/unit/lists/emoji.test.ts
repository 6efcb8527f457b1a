import fc from "fast-check";

import { isSingleEmoji } from "../../../src/domain/emoji";

const EMOJI = ["🌙", "❤️", "☀", "👍🏽", "🇩🇪", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "7️⃣", "🏳️‍🌈", "👨‍👩‍👧‍👦", "👩🏽‍❤️‍💋‍👨🏿", "❤️‍🔥"];

test.each(EMOJI)("accepts %s", (emoji) => {
  expect(isSingleEmoji(emoji)).toBe(true);
});

test.each([
  ["empty text", ""],
  ["a letter", "a"],
  ["a digit", "7"],
  ["a Chinese character", "爱"],
  ["two emoji", "🌙🌙"],
  ["two flags", "🇩🇪🇫🇷"],
  ["half a flag", "🇩"],
  ["half a surrogate pair", "\ud83c"],
  ["an emoji with text", "🌙a"],
  ["a trailing joiner", "🌙\u200d"],
  ["five joined pictographs", Array(5).fill("🌙").join("\u200d")],
])("rejects %s", (_description, text) => {
  expect(isSingleEmoji(text)).toBe(false);
});

test("accepts a run of emoji exactly when Intl.Segmenter finds one grapheme", () => {
  const segmenter = new Intl.Segmenter("en");
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...EMOJI), maxLength: 3 }), (text) => {
      expect(isSingleEmoji(text)).toBe([...segmenter.segment(text)].length === 1);
    }),
    { seed: 3 },
  );
});
