import {
  type HistoryFilter,
  isFilterActive,
  parseHistoryParameters,
  toHistoryParameters,
} from "../../../src/domain/historyFilter";
import { formatPeriodLabel } from "../../../src/features/history/periodLabel";
import { createI18n } from "../../../src/i18n";

test("a filter survives its route parameters", () => {
  const filter: HistoryFilter = {
    itemIds: ["a", "b"],
    protection: "iud",
    rating: 4,
    hasNoPartner: true,
    period: { firstDay: "2027-01-04", lastDay: "2027-01-10" },
  };
  expect(parseHistoryParameters(toHistoryParameters(filter))).toEqual(filter);
});

test("ignores invalid route parameters", () => {
  const parameters = { protection: "x", rating: "6", noPartner: "1", from: "2027-02-30", to: "x" };
  expect(isFilterActive(parseHistoryParameters(parameters))).toBe(false);
});

test("keeps a repeated item once", () => {
  expect(parseHistoryParameters({ items: "a,a" }).itemIds).toEqual(["a"]);
});

test.each([
  ["2026-01-01", "2026-12-31", "2026"],
  ["2028-02-01", "2028-02-29", "February 2028"],
  ["2027-01-10", "2027-01-10", "Jan 10, 2027"],
  ["2027-01-04", "2027-01-10", "Jan 4 – Jan 10, 2027"],
  ["2026-12-28", "2027-01-03", "Dec 28, 2026 – Jan 3, 2027"],
])("labels %s to %s as %s", (firstDay, lastDay, expectedLabel) => {
  const i18n = createI18n("en", {
    languageTags: ["en-US"],
    uses24HourClock: false,
    decimalSeparator: ".",
    firstWeekday: 0,
    timeZone: "Europe/Berlin",
  });
  expect(formatPeriodLabel(i18n, { firstDay, lastDay })).toBe(expectedLabel);
});
