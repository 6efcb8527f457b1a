import { LANGUAGES } from "../../../domain/settings";
import { foldForSearch } from "../../../domain/text";

const FILLER_WORDS = "st nd rd th er of at on um de del a as le feira г 年 月 日 t".split(" ");
const MIN_ABBREVIATION_LENGTH = 3;

/** A month from 1 to 12, or a word that a date may hold without meaning anything. */
type CalendarWord = number | "filler";

/** Splits folded text into runs of digits and runs of letters. */
export function splitDateTokens(text: string): string[] {
  return text.match(/\d+|[^\d\s.,/\-()']+/g) ?? [];
}

function formatWords(format: Intl.DateTimeFormat, date: Date): string[] {
  return splitDateTokens(foldForSearch(format.format(date))).filter((token) => !/\d/.test(token));
}

function createCalendarWords(): Map<string, CalendarWord> {
  const words = new Map<string, CalendarWord>();
  for (const language of LANGUAGES) {
    for (const weekday of ["long", "short"] as const) {
      const format = new Intl.DateTimeFormat(language, { weekday });
      for (let day = 1; day <= 7; day += 1) {
        for (const word of formatWords(format, new Date(2023, 0, day))) words.set(word, "filler");
      }
    }
  }
  for (const language of LANGUAGES) {
    // With a day, Russian gives the genitive form that dates use.
    const format = new Intl.DateTimeFormat(language, { day: "numeric", month: "long" });
    for (let month = 1; month <= 12; month += 1) {
      for (const word of formatWords(format, new Date(2023, month - 1, 15))) {
        for (let length = MIN_ABBREVIATION_LENGTH; length <= word.length; length += 1) {
          words.set(word.slice(0, length), month);
        }
      }
    }
  }
  // It abbreviates both juin and juillet.
  words.delete("jui");
  for (const word of [...FILLER_WORDS, "tues", "thur", "thurs"]) words.set(word, "filler");
  return words;
}

let calendarWords: Map<string, CalendarWord> | undefined;

/** Looks up a folded month name, weekday name or abbreviation in any of the app's languages. */
export function getCalendarWord(word: string): CalendarWord | undefined {
  calendarWords ??= createCalendarWords();
  return calendarWords.get(word);
}
