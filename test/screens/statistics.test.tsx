import { screen, within } from "expo-router/testing-library";

import { PURCHASE_DELAY_MS } from "../../dev/fakes/billing";
import { advanceTime, pressControl } from "../support/renderApp";
import {
  buildStarts,
  getButton,
  getHeading,
  getTrendValues,
  openStatistics,
} from "../support/statistics";
import type { TestServices } from "../support/testServices";
import { setTimeZone } from "../support/timeZone";

/** Returns a function that counts the period summaries queried since this call. */
function spyOnSummaryQueries(services: TestServices): () => number {
  const getAll = jest.spyOn(services.databaseStorage.getConnection(), "getAll");
  return () => getAll.mock.calls.filter(([sql]) => sql.includes("totalDurationMin")).length;
}

test("acceptance check 5: condom, condom and none give shares of 67% and 33%", async () => {
  await openStatistics(
    [{ protection: "condom" }, { protection: "condom" }, { protection: "none" }],
    {
      membership: "none",
    },
  );
  expect(getButton("Condom, 2 records, 67% of records")).toHaveTextContent(/67%$/);
  expect(getButton("None, 1 record, 33% of records")).toHaveTextContent(/33%$/);
});

test("acceptance check 6: 20 and 40 minutes this month total 60 and average 30", async () => {
  await openStatistics([
    { startAt: "2027-01-02T21:00", durationMin: 20 },
    { startAt: "2027-01-22T21:00", durationMin: 40 },
  ]);
  await pressControl("Month", "tab");
  expect(
    within(screen.getByLabelText("Total duration: 60 min, 1 h")).getByText("60"),
  ).toBeOnTheScreen();
  expect(
    within(screen.getByLabelText("Average duration: 30 min")).getByText("30"),
  ).toBeOnTheScreen();
});

test("acceptance check 9: buying the monthly offer from the prompt unlocks the year", async () => {
  await openStatistics(buildStarts("2027-01-02T21:00", "2027-01-22T21:00"), { membership: "none" });
  await pressControl("Year, for members", "tab");
  expect(getHeading("See your whole year")).toBeOnTheScreen();

  await pressControl("See membership");
  await pressControl(/^Monthly/, "radio");
  await pressControl(/^Buy/);
  await advanceTime(PURCHASE_DELAY_MS);
  expect(getHeading("2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("Records: 2")).toBeOnTheScreen();
});

test("acceptance check 11: a cached member sees all time while the store is offline", async () => {
  await openStatistics(buildStarts("2025-06-01T21:00", "2027-01-22T21:00"), { billing: "offline" });
  await pressControl("All", "tab");
  expect(getTrendValues()).toEqual(["2025: 1 record", "2026: 0 records", "2027: 1 record"]);
});

describe("access", () => {
  const records = buildStarts("2027-01-12T21:00", "2027-01-22T21:00");

  test("a non-member's other periods are not queried", async () => {
    const countQueries = spyOnSummaryQueries(await openStatistics(records, { membership: "none" }));
    await pressControl("Previous week");
    for (const kind of ["Month", "Year", "All"]) await pressControl(`${kind}, for members`, "tab");
    expect(countQueries()).toBe(0);
  });

  test("a lapsed member's earlier week shows the prompt instead of figures", async () => {
    await openStatistics(records, { membership: "lapsed" });
    await pressControl("Previous week");
    expect(getHeading("See your earlier weeks")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Records: /)).toBeNull();
  });

  test("the prompt leads back to this week", async () => {
    await openStatistics(records, { membership: "none" });
    await pressControl("Month, for members", "tab");
    await pressControl("Back to this week");
    expect(screen.getByLabelText("Records: 1")).toBeOnTheScreen();
  });
});

describe("the pager", () => {
  const records = buildStarts("2026-12-31T21:00", "2027-01-22T21:00");

  test("stops at today", async () => {
    await openStatistics(records);
    expect(getButton("Next week")).toBeDisabled();
  });

  test("stops at the first record", async () => {
    await openStatistics(records);
    await pressControl("Month", "tab");
    await pressControl("Previous month");
    expect(getHeading("December 2026")).toBeOnTheScreen();
    expect(getButton("Previous month")).toBeDisabled();
  });

  test("Today returns to the current period", async () => {
    await openStatistics(records);
    await pressControl("Year", "tab");
    await pressControl("Previous year");
    await pressControl("Today");
    expect(getHeading("2027")).toBeOnTheScreen();
  });
});

describe("dates", () => {
  test("October's trend has 31 points, with one record on each side of the end of DST", async () => {
    jest.setSystemTime(new Date("2025-10-31T20:00"));
    await openStatistics(buildStarts("2025-10-26T12:00", "2025-10-27T12:00"));
    await pressControl("Month", "tab");
    const values = getTrendValues();
    expect(values).toHaveLength(31);
    expect(values.filter((value) => !value.endsWith(": 0 records"))).toEqual([
      "Sun, Oct 26: 1 record",
      "Mon, Oct 27: 1 record",
    ]);
  });

  test("00:30 on 1 February in Berlin counts for 31 January in Los Angeles", async () => {
    setTimeZone("America/Los_Angeles");
    jest.setSystemTime(new Date("2027-02-02T12:00"));
    await openStatistics(buildStarts("2027-02-01T00:30+01:00"));
    await pressControl("Month", "tab");
    await pressControl("Previous month");
    expect(getTrendValues()).toContain("Sun, Jan 31: 1 record");
  });

  test("the current week moves on at midnight", async () => {
    jest.setSystemTime(new Date("2027-01-24T23:59:30"));
    await openStatistics([{}], { membership: "none" });
    expect(getHeading("Jan 18 – Jan 24")).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(getHeading("Jan 25 – Jan 31")).toBeOnTheScreen();
    expect(getHeading("Add records to see statistics")).toBeOnTheScreen();
  });

  test.each([
    [1, "Jan 4 – Jan 10"],
    [0, "Jan 10 – Jan 16"],
  ] as const)("with first weekday %i, Sunday 10 January is in %s", async (firstWeekday, title) => {
    jest.setSystemTime(new Date("2027-01-10T20:00"));
    await openStatistics(buildStarts("2027-01-10T12:00"), { locale: { firstWeekday } });
    expect(getHeading(title)).toBeOnTheScreen();
    expect(getTrendValues()).toContain("Sun, Jan 10: 1 record");
  });
});

describe("after a write", () => {
  async function saveNewRecord() {
    await pressControl("Add record");
    await pressControl("Save");
  }

  test("the figures include the new record", async () => {
    await openStatistics([{}]);
    await saveNewRecord();
    expect(screen.getByLabelText("Records: 2")).toBeOnTheScreen();
  });

  test("an unfocused tab queries only once it is focused again", async () => {
    const countQueries = spyOnSummaryQueries(await openStatistics([{}]));
    await pressControl("Calendar", "tab");
    await saveNewRecord();
    expect(countQueries()).toBe(0);
    await pressControl("Statistics", "tab");
    expect(countQueries()).toBe(1);
  });
});

test("Retry recovers from a failed read", async () => {
  const services = await openStatistics([{}]);
  jest
    .spyOn(services.databaseStorage.getConnection(), "getAll")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await pressControl("Month", "tab");
  await pressControl("Retry");
  expect(screen.getByLabelText("Records: 1")).toBeOnTheScreen();
});
