import { fireEvent, screen, within } from "expo-router/testing-library";

import { PURCHASE_DELAY_MS } from "../../dev/fakes/billing";
import type { DiaryRecord } from "../../src/domain/record";
import { buildItem, buildRecord } from "../support/builders";
import { advanceTime, type AppOptions, pressControl, renderApp } from "../support/renderApp";
import type { TestServices } from "../support/testServices";
import { setTimeZone } from "../support/timeZone";

const alex = buildItem("partner", "Alex");
const sam = buildItem("partner", "Sam", { archived: true });
const bedroom = buildItem("place", "Bedroom");
const poses = ["A", "B", "C", "D", "E", "F"].map((name) => buildItem("pose", `Pose ${name}`));
const items = [alex, sam, bedroom, ...poses];

/** Opens Statistics as a member, unless `options` says otherwise. */
function openStatistics(records: Partial<DiaryRecord>[], options: AppOptions = {}) {
  const diary = { items, records: records.map((record) => buildRecord(record)) };
  return renderApp({ url: "/statistics", membership: "active", diary, ...options });
}

function buildStarts(...starts: string[]): Partial<DiaryRecord>[] {
  return starts.map((startAt) => ({ startAt }));
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

function getHeading(name: string) {
  return screen.getByRole("heading", { name });
}

function getTrend() {
  return screen.getByLabelText(/^Trend, records per/);
}

/** Returns the values of the trend's text equivalent, one per point. */
function getTrendValues(): string[] {
  return (getTrend().props.accessibilityLabel as string).replace(/^.*?\. /, "").split("; ");
}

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

describe("charts", () => {
  test("a period without records shows the empty state", async () => {
    await openStatistics(buildStarts("2027-01-02T21:00"));
    expect(getHeading("Add records to see statistics")).toBeOnTheScreen();
  });

  test("a single record gives a point and distinct integer ticks", async () => {
    await openStatistics([{}]);
    await pressControl("All", "tab");
    const labels = getTrend().findAll((node) => String(node.type) === "RNSVGTSpan");
    expect(within(getTrend()).getAllByTestId(/line-dot/)).toHaveLength(1);
    expect(labels.map((label) => label.props.content as string).filter(Boolean)).toEqual([
      "0",
      "1",
      "2",
      "2027",
    ]);
  });

  test("a single protection method gives a ring of one slice without a separator", async () => {
    await openStatistics([{ protection: "pill" }, { protection: "pill" }]);
    const slices = screen.getAllByTestId(/^ring-slice/, { includeHiddenElements: true });
    expect(slices).toHaveLength(1);
    expect(slices[0]).not.toHaveProp("stroke");
  });

  test("charts with nothing to show are left out", async () => {
    await openStatistics([{}]);
    expect(screen.queryByRole("heading", { name: /^(Partners|Top |Duration)/ })).toBeNull();
  });

  test("the trend leaves out the days after today", async () => {
    await openStatistics([{}]);
    expect(getTrendValues().slice(-2)).toEqual(["Fri, Jan 22: 1 record", "Sat, Jan 23: 0 records"]);
  });

  test("a tapped trend point shows its value", async () => {
    await openStatistics(buildStarts("2027-01-18T08:00", "2027-01-18T21:00"));
    const [surface] = getTrend().findAll((node) => Boolean(node.props.onResponderGrant));
    const nativeEvent = { locationX: 40, locationY: 60 };
    fireEvent(surface!, "responderGrant", { nativeEvent, preventDefault: jest.fn() });
    expect(screen.getByText("Mon, Jan 18: 2 records")).toBeOnTheScreen();
  });

  test("the total duration is also given in hours", async () => {
    await openStatistics([{ durationMin: 125 }]);
    expect(screen.getByText("2 h 05")).toBeOnTheScreen();
  });

  test("a period without ratings has no average rating", async () => {
    await openStatistics([{}]);
    expect(screen.getByLabelText("Average rating: Not rated")).toBeOnTheScreen();
  });
});

describe("partners and items", () => {
  test("a record with two partners counts for both, also for an archived one", async () => {
    await openStatistics([{ itemIds: [alex.id, sam.id] }, { itemIds: [alex.id] }]);
    expect(getButton("Alex, 2 records, 100% of records")).toBeOnTheScreen();
    expect(getButton("Sam, 1 record, 50% of records")).toBeOnTheScreen();
  });

  test("a bar gives the item's count and average rating", async () => {
    await openStatistics(
      ([5, 4, null] as const).map((rating) => ({ locationId: bedroom.id, rating })),
    );
    expect(getButton("Bedroom, 3 records, average rating 4.5")).toHaveTextContent("Bedroom4.53");
  });

  test("the entries beyond five are one tap away", async () => {
    await openStatistics([{ itemIds: poses.map(({ id }) => id) }]);
    expect(screen.getAllByRole("button", { name: /^Pose / })).toHaveLength(5);
    await pressControl("Show all 6");
    expect(screen.getAllByRole("button", { name: /^Pose / })).toHaveLength(6);
  });

  test.each([
    ["Bedroom, 1 record", "In the bedroom"],
    ["Alex, 1 record, 33% of records", "With Alex"],
    ["Pill, 1 record, 33% of records", "With Alex"],
    ["No partner, 1 record, 33% of records", "Alone"],
  ])("%s opens that record of the period", async (name, expectedNotes) => {
    await openStatistics([
      { notes: "Note: In the bedroom", locationId: bedroom.id, itemIds: [sam.id] },
      { notes: "Note: With Alex", itemIds: [alex.id], protection: "pill" },
      { notes: "Note: Alone" },
      {
        notes: "Note: Earlier",
        startAt: "2027-01-02T21:00",
        locationId: bedroom.id,
        protection: "pill",
      },
    ]);
    await pressControl(name);
    expect(screen.getByText(/^Note: /)).toHaveTextContent(`Note: ${expectedNotes}`);
  });
});

describe("patterns", () => {
  async function openYear() {
    await openStatistics([
      { startAt: "2027-01-09T08:15", durationMin: 20, rating: 5 },
      { startAt: "2027-01-16T08:45", durationMin: 40, rating: 4 },
      { startAt: "2027-01-18T23:30", durationMin: 10 },
    ]);
    await pressControl("Year", "tab");
  }

  test("the most frequent weekday and time of day are named", async () => {
    await openYear();
    expect(getHeading("Saturday is your most frequent day")).toBeOnTheScreen();
    expect(getHeading("Morning is your most frequent time")).toBeOnTheScreen();
  });

  test("a tie names no weekday", async () => {
    await openStatistics(buildStarts("2027-01-18T08:00", "2027-01-19T08:00"));
    await pressControl("Month", "tab");
    expect(getHeading("Days of the week")).toBeOnTheScreen();
  });

  test.each([
    "Days with records. January: 3 days, average rating 4.5",
    "Records by day of the week. Monday: 1; Tuesday: 0; Wednesday: 0; Thursday: 0; Friday: 0; Saturday: 2; Sunday: 0",
    "Records by starting hour. 08:00: 2 records; 23:00: 1 record",
  ])("a chart has the text equivalent: %s", async (description) => {
    await openYear();
    expect(screen.getByRole("img", { name: description })).toBeOnTheScreen();
  });

  test("the average duration is given for each day with records", async () => {
    await openStatistics([
      { startAt: "2027-01-18T08:00", durationMin: 20 },
      { startAt: "2027-01-18T21:00", durationMin: 40 },
      { startAt: "2027-01-20T21:00", durationMin: 15 },
    ]);
    expect(
      screen.getByLabelText(
        "Duration, average minutes by day. Mon, Jan 18: 30 min; Wed, Jan 20: 15 min",
      ),
    ).toBeOnTheScreen();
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
