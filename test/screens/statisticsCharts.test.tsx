import { fireEvent, screen, within } from "expo-router/testing-library";

import { pressControl } from "../support/renderApp";
import {
  alex,
  bedroom,
  buildStarts,
  getButton,
  getHeading,
  getTrend,
  getTrendValues,
  openStatistics,
  poses,
  sam,
} from "../support/statistics";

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
