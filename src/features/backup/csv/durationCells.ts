import { foldForSearch } from "../../../domain/text";
import { parseDecimal, parseFieldNumber } from "./numberCells";

/** What the two numbers of a duration such as "1:30" mean. */
export const DURATION_FORMATS = ["hoursMinutes", "minutesSeconds"] as const;
export type DurationFormat = (typeof DURATION_FORMATS)[number];

const HOURS = "h|hrs?|hours?|std|stunden?|horas?|heures?|ч|часа?|часов|часы|時間|小时";
const MINUTES = "m|mn|mins?|minutes?|minuten|minutos?|мин|минут[аы]?|分|分钟|'";
const SECONDS = "s|secs?|seconds?|sek|sekunden|segundos|secondes|сек|秒";
const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
const UNIT_PATTERN = new RegExp(
  `^(?:${AMOUNT}(?:${HOURS})\\.?,?(?:and)?)?(?:${AMOUNT}(?:${MINUTES})?\\.?)?(?:(\\d+)(?:${SECONDS}))?$`,
);
const SECONDS_PATTERN = new RegExp(`^(\\d+)(?:${SECONDS})$`);
const MAX_DURATION_CELL_LENGTH = 40;

/** Returns the minutes that 1 stands for in the column titled `title`, as in "Duration (h)". */
export function getDurationUnitMin(title: string): number {
  const words = foldForSearch(title).split(/[\s_()[\]]+/);
  const hasUnit = (unit: string): boolean =>
    words.some((word) => new RegExp(`^(?:${unit})$`).test(word));
  if (hasUnit(HOURS)) return 60;
  // The "s" of "Min(s)" is a plural ending.
  return hasUnit(SECONDS) && !hasUnit(MINUTES) ? 1 / 60 : 1;
}

/** Rounds to whole minutes. Less than one minute stays invalid. */
function roundMinutes(minutes: number): number {
  return minutes < 1 ? minutes : Math.round(minutes);
}

function parseClockDuration(text: string, format: DurationFormat): number | null {
  const [, first, second, third] = /^(\d+):([0-5]\d)(?::([0-5]\d))?h?$/.exec(text) ?? [];
  if (first === undefined) return null;
  return third === undefined && format === "minutesSeconds"
    ? Number(first) + Number(second) / 60
    : Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;
}

function parseUnitDuration(text: string): number {
  const onlySeconds = SECONDS_PATTERN.exec(text)?.[1];
  if (onlySeconds !== undefined) return Number(onlySeconds) / 60;
  const match = UNIT_PATTERN.exec(text);
  if (!match) return Number.NaN;
  const [, hours = "0", minutes = "0", seconds = "0"] = match;
  return parseDecimal(hours) * 60 + parseDecimal(minutes) + Number(seconds) / 60;
}

/** Parses "30", "30 min", "1h 30m", "1.5 h", "0:45" or "1:30:00" as minutes, or gives `NaN`. */
export function parseDuration(cell: string, unitMin: number, format: DurationFormat): number {
  if (cell.length > MAX_DURATION_CELL_LENGTH) return Number.NaN;
  // A space between two digits stays, so that "1 30" is not read as 130.
  const text = foldForSearch(cell).replace(/\s+(?![\s\d])|(?<![\s\d])\s+/g, "");
  const amount = parseDecimal(text);
  if (Number.isNaN(amount)) {
    return roundMinutes(parseClockDuration(text, format) ?? parseUnitDuration(text));
  }
  // A bare "1.5" is not rounded, because it more likely means hours than minutes.
  return unitMin === 1 ? parseFieldNumber("durationMin", text) : roundMinutes(amount * unitMin);
}
