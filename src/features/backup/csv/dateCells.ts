import { isExists } from "date-fns/isExists";
import { parseISO } from "date-fns/parseISO";

import { type DayKey, padNumber } from "../../../domain/dates";
import { foldForSearch } from "../../../domain/text";
import { getCalendarWord, splitDateTokens } from "./calendarWords";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface TimeOfDay {
  /** `HH:mm:ss` */
  clock: string;
  /** An ISO 8601 offset, or "" for the device's time zone. */
  offset: string;
  /** Set for a time such as "9:30", which may be a 12-hour time without its AM or PM. */
  mayLackMeridiem: boolean;
}

const MAX_DATE_CELL_LENGTH = 80;
const TIME_IN_DATE = /(^|[\st,日])(\d{1,2}(?::\d|h\d|\s?[ap]\.?\s?m\b|\.\d\d\s?[ap]m).*)$/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h時点]?(\d\d)分?(?:[:.](\d\d)(?:[.,]\d+)?)?)?\s?(?:([ap])\.?\s?m?\.?|(uhr|h|時|点))?\s?(z|utc|gmt)?([+-]\d\d(?::?\d\d)?)?$/;

/** Folds a cell and separates the time that may follow its date. Either part can be "". */
export function splitDateAndTime(cell: string): { dateText: string; timeText: string } {
  const text = foldForSearch(cell.slice(0, MAX_DATE_CELL_LENGTH)).replace(/\s+/g, " ");
  const timeText = TIME_IN_DATE.exec(text)?.[2] ?? "";
  return { dateText: text.slice(0, text.length - timeText.length), timeText };
}

/** Parses folded text such as "21:30", "9:30 pm", "9pm", "21.30", "21h30" or "21:30:00+01:00". */
export function parseTime(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minute, second, meridiem, hourUnit, utcName, offset] = match;
  // A bare "9" could be morning, evening or not a time at all.
  if (!minute && !meridiem && !hourUnit) return null;
  // "09:00-10:00" is more likely a period than a time with an offset.
  if (offset?.startsWith("-") && !second && !utcName) return null;
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return null;
  const hour = meridiem ? (writtenHour % 12) + (meridiem === "p" ? 12 : 0) : writtenHour;
  return {
    clock: `${padNumber(hour, 2)}:${minute ?? "00"}:${second ?? "00"}`,
    offset: offset ?? (utcName ? "Z" : ""),
    mayLackMeridiem: !meridiem && !text.startsWith("0") && writtenHour <= 12,
  };
}

/** Two-digit years follow POSIX: 69 to 99 are in the 1900s. */
function createDayKey(yearText = "", month = Number.NaN, dayText = ""): DayKey | null {
  if (!/^(\d\d){1,2}$/.test(yearText) || dayText.length > 2) return null;
  const century = yearText.length === 4 ? 0 : Number(yearText) < 69 ? 2000 : 1900;
  const year = century + Number(yearText);
  if (year < 1000 || !isExists(year, month - 1, Number(dayText))) return null;
  return `${year}-${padNumber(month, 2)}-${padNumber(Number(dayText), 2)}`;
}

/** Parses folded text. `order` applies only when the text itself does not show its order. */
export function parseDay(text: string, order: DateOrder): DayKey | null {
  const numbers: string[] = [];
  let namedMonth: number | undefined;
  for (const token of splitDateTokens(text.replace(/^(\d{4})(\d\d)(\d\d)/, "$1-$2-$3"))) {
    if (/\d/.test(token)) {
      numbers.push(token);
      continue;
    }
    const word = getCalendarWord(token);
    if (word === undefined) return null;
    // The last name counts, because "mar" before a date is also a Tuesday.
    if (word !== "filler") namedMonth = word;
    // Two numbers before a month name are a range of days, as in "12-14 March".
    if (word !== "filler" && numbers.length > 1) return null;
  }

  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;
  if (numbers.length === 2) {
    return isYearFirst
      ? createDayKey(first, namedMonth, second)
      : createDayKey(second, namedMonth, first);
  }
  if (numbers.length !== 3 || namedMonth !== undefined) return null;
  if (isYearFirst || order === "yearFirst") return createDayKey(first, Number(second), third);
  return order === "dayFirst"
    ? createDayKey(third, Number(second), first)
    : createDayKey(third, Number(first), second);
}

export function isDateCell(cell: string): boolean {
  const { dateText } = splitDateAndTime(cell.trim());
  return DATE_ORDERS.some((order) => parseDay(dateText, order) !== null);
}

/** Returns an invalid date for an offset that does not exist. */
export function createInstant(day: DayKey, time: Pick<TimeOfDay, "clock" | "offset">): Date {
  return parseISO(`${day}T${time.clock}${time.offset}`);
}
