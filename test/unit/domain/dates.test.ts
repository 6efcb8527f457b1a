import fc from "fast-check";

import {
  formatStopwatch,
  getDayPart,
  getDayRange,
  isDayKey,
  listWeekdays,
  shiftDay,
  shiftMonth,
  toDayKey,
} from "../../../src/domain/dates";
import { setTimeZone } from "../../support/timeZone";

const TIME_ZONES = [
  "America/Chicago",
  "America/Havana",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Europe/Berlin",
  "Pacific/Kiritimati",
];
const instants = fc.date({
  min: new Date("2015-01-01"),
  max: new Date("2030-01-01"),
  noInvalidDate: true,
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  const referenceFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
  beforeEach(() => setTimeZone(timeZone));

  test("an instant's day equals the day that Intl reports", () => {
    fc.assert(
      fc.property(instants, (instant) => toDayKey(instant) === referenceFormat.format(instant)),
      { seed: 1 },
    );
  });

  test("a day's range starts and ends exactly where the day does", () => {
    for (let dayOffset = 0; dayOffset < 365; dayOffset += 1) {
      const day = shiftDay("2025-01-01", dayOffset);
      const { from, to } = getDayRange(day);
      const edges = [Date.parse(from) - 1, Date.parse(from), Date.parse(to) - 1, Date.parse(to)];
      expect(edges.map((edge) => referenceFormat.format(edge) === day)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }
  });
});

test("the day on which DST ends lasts 25 hours", () => {
  expect(getDayRange("2025-10-26")).toEqual({
    from: "2025-10-25T22:00:00.000Z",
    to: "2025-10-26T23:00:00.000Z",
  });
});

test("shifts a month across a year boundary", () => {
  expect(shiftMonth("2027-01", -1)).toBe("2026-12");
});

test.each(["2027-02-30", "2027-1-5", "tomorrow", ""])("rejects the day key %j", (text) => {
  expect(isDayKey(text)).toBe(false);
});

test("lists the weekdays from the first weekday", () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test.each([
  [4, "night"],
  [5, "morning"],
  [12, "afternoon"],
  [17, "evening"],
  [22, "night"],
])("hour %i is in the %s", (hour, dayPart) => {
  expect(getDayPart(hour)).toBe(dayPart);
});

test.each([
  [27, "0:27"],
  [1448, "24:08"],
  [3725, "1:02:05"],
])("formats %i seconds as %s", (seconds, expected) => {
  expect(formatStopwatch(seconds)).toBe(expected);
});
