import {
  createInstant,
  parseDay,
  parseTime,
  splitDateAndTime,
} from "../../../src/features/backup/csv/dateCells";
import { parseDuration } from "../../../src/features/backup/csv/durationCells";
import { parseFieldNumber, parseRating } from "../../../src/features/backup/csv/numberCells";
import { parseCustomCell } from "../../../src/features/backup/csv/wordCells";

function parseInstant(cell: string): string | null {
  const { dateText, timeText } = splitDateAndTime(cell);
  const day = parseDay(dateText, "dayFirst");
  const time = parseTime(timeText);
  return day && time && createInstant(day, time).toJSON();
}

test.each([
  "2025-03-04",
  "2025/3/4",
  "20250304",
  "4.3.25",
  "04-03-2025",
  "4-Mar-25",
  "March 4th, 2025",
  "Tuesday, 4 March 2025",
  "Di., 4. März 2025",
  "mar, 4 de marzo de 2025",
  "4 mars 2025",
  "4 марта 2025 г.",
  "2025年3月4日(火)",
  "２０２５－０３－０４",
])("reads %j as 4 March 2025", (cell) => {
  expect(parseDay(splitDateAndTime(cell).dateText, "dayFirst")).toBe("2025-03-04");
});

test.each([
  "",
  "4 March",
  "March 2025",
  "12-14 March",
  "March 4-5, 2025",
  "4 jui 2025",
  "29.2.2025",
  "before 4.3.2025",
  "45720",
])("does not read %j as a date", (cell) => {
  expect(parseDay(splitDateAndTime(cell).dateText, "dayFirst")).toBeNull();
});

test.each([
  "2025-03-04T20:30:00Z",
  "2025-03-04T20:30:00.000Z",
  "2025-03-05T02:00:00+05:30",
  "2025-03-04 15:30:00 -0500",
  "2025-03-04 20:30:00 UTC",
  "4.3.2025, 21:30",
  "March 4, 2025 at 9:30\u202fPM",
])("reads %j as 20:30 UTC", (cell) => {
  expect(parseInstant(cell)).toBe("2025-03-04T20:30:00.000Z");
});

test.each([
  ["21.30", "21:30:00"],
  ["21h30", "21:30:00"],
  ["2130", "21:30:00"],
  ["21 uhr", "21:00:00"],
  ["9pm", "21:00:00"],
  ["9:30 p. m.", "21:30:00"],
  ["12:05 am", "00:05:00"],
  ["12:05 pm", "12:05:00"],
  ["9", undefined],
  ["09:00-10:00", undefined],
  ["24:30", undefined],
  ["13:00 pm", undefined],
  ["21:30 est", undefined],
])("reads the time %j as %s", (text, expectedClock) => {
  expect(parseTime(text)?.clock).toBe(expectedClock);
});

test.each([
  ["30,0", 30],
  ["30 mins", 30],
  ["30 Min.", 30],
  ["1h30", 90],
  ["1,5 h", 90],
  ["1 hour and 5 minutes", 65],
  ["01:30:00", 90],
  ["12m 40s", 13],
  ["600 sec", 10],
  ["1時間30分", 90],
  ["1.5", 1.5],
  ["20-30", Number.NaN],
  ["about 30", Number.NaN],
  ["1 30", Number.NaN],
])("reads the duration %j as %d minutes", (cell, expectedMinutes) => {
  expect(parseDuration(cell, 1, "hoursMinutes")).toBe(expectedMinutes);
});

test.each([
  ["1,200", 1200],
  ["1.200 kcal", 1200],
  ["120.000", 120],
  ["1.000", Number.NaN],
])("reads the calories %j as %d", (cell, expectedValue) => {
  expect(parseFieldNumber("calories", cell)).toBe(expectedValue);
});

test.each([
  ["4 stars", 4],
  ["★★★★☆", 4],
  ["❤️❤️", 2],
  ["4.5", undefined],
  ["4/10", undefined],
])("reads the rating %j as %s", (cell, expectedRating) => {
  expect(parseRating(cell)).toBe(expectedRating);
});

test.each([
  ["bool", "TRUE", "true"],
  ["bool", "FALSCH", "false"],
  ["number", "7,5", "7.5"],
] as const)("reads the %s value %j as %j", (type, cell, value) => {
  expect(parseCustomCell(type, cell)).toEqual({ status: "valid", value });
});
