import { getDayRange } from "../../../src/domain/dates";
import { getPeriod } from "../../../src/domain/period";
import { countByDayPart, findMostFrequent } from "../../../src/domain/statistics";
import { splitByUtcOffset } from "../../../src/domain/utcOffsets";
import { getAxisTicks } from "../../../src/features/statistics/charts/axisTicks";
import { setTimeZone } from "../../support/timeZone";

describe("getPeriod", () => {
  test.each([
    [1, "2027-01-04", "2027-01-10"],
    [0, "2027-01-10", "2027-01-16"],
    [6, "2027-01-09", "2027-01-15"],
  ] as const)("with first weekday %i, 10 January is in %s to %s", (weekday, firstDay, lastDay) => {
    expect(getPeriod("week", "2027-01-10", weekday)).toEqual({ kind: "week", firstDay, lastDay });
  });

  test("February of a leap year ends on the 29th", () => {
    expect(getPeriod("month", "2028-02-10", 1).lastDay).toBe("2028-02-29");
  });
});

describe("splitByUtcOffset", () => {
  test("splits a year at the instants when DST starts and ends", () => {
    expect(splitByUtcOffset(getDayRange("2025-01-01", "2025-12-31"))).toEqual([
      { from: "2024-12-31T23:00:00.000Z", to: "2025-03-30T01:00:00.000Z", offsetMin: 60 },
      { from: "2025-03-30T01:00:00.000Z", to: "2025-10-26T01:00:00.000Z", offsetMin: 120 },
      { from: "2025-10-26T01:00:00.000Z", to: "2025-12-31T23:00:00.000Z", offsetMin: 60 },
    ]);
  });

  test("keeps a range without a transition whole", () => {
    setTimeZone("Asia/Kolkata");
    expect(splitByUtcOffset(getDayRange("2025-01-01", "2025-12-31"))).toEqual([
      { from: "2024-12-31T18:30:00.000Z", to: "2025-12-31T18:30:00.000Z", offsetMin: 330 },
    ]);
  });
});

test("countByDayPart adds the hours on both sides of midnight to the night", () => {
  expect(countByDayPart(Array<number>(24).fill(1))).toEqual({
    morning: 7,
    afternoon: 5,
    evening: 5,
    night: 7,
  });
});

describe("findMostFrequent", () => {
  const getLength = (text: string) => text.length;

  test("returns the key with the highest count", () => {
    expect(findMostFrequent(["a", "ccc", "bb"], getLength)).toBe("ccc");
  });

  test("returns nothing for a tie", () => {
    expect(findMostFrequent(["a", "bb", "cc"], getLength)).toBeUndefined();
  });
});

test.each([
  [1, [0, 1, 2]],
  [5, [0, 1, 2, 3, 4, 5]],
  [7, [0, 2, 4, 6, 8]],
  [11, [0, 5, 10, 15]],
  [37.5, [0, 10, 20, 30, 40]],
  [1440, [0, 500, 1000, 1500]],
])("the axis for a maximum of %d has the ticks %j", (maxValue, expectedTicks) => {
  expect(getAxisTicks(maxValue)).toEqual(expectedTicks);
});
