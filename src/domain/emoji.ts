const FLAG = /^\p{Regional_Indicator}{2}$/u;
/** A black flag with tag characters, such as the flag of Scotland. */
const SUBDIVISION_FLAG = /^\u{1f3f4}[\u{e0030}-\u{e007a}]{3,6}\u{e007f}$/u;
const KEYCAP = /^[0-9#*]\ufe0f?\u20e3$/u;
const PICTOGRAPH = /^\p{Extended_Pictographic}\ufe0f?\p{Emoji_Modifier}?$/u;

const ZERO_WIDTH_JOINER = "\u200d";
/** The longest sequences that Unicode recommends, families and kisses, join four pictographs. */
const MAX_PICTOGRAPH_COUNT = 4;

/** Follows the emoji grammar of Unicode Technical Standard 51, because Hermes has no grapheme segmenter. */
export function isSingleEmoji(text: string): boolean {
  if ([FLAG, SUBDIVISION_FLAG, KEYCAP].some((pattern) => pattern.test(text))) return true;
  const parts = text.split(ZERO_WIDTH_JOINER);
  return parts.length <= MAX_PICTOGRAPH_COUNT && parts.every((part) => PICTOGRAPH.test(part));
}
