import { screen, within } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getLatestRecords } from "../../src/db/repositories/records";
import { buildItem, buildRecord } from "../support/builders";
import {
  advanceTime,
  getAppDatabase,
  pressControl,
  renderApp,
  restartApp,
} from "../support/renderApp";
import { setTimeZone } from "../support/timeZone";

const MINUTE_MS = 60_000;
const diary = { records: [buildRecord()] };

function getDay(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

async function swipeMonth(translationX: number) {
  fireGestureHandler(getByGestureTestId("monthSwipe"), [{ translationX: 0 }, { translationX }]);
  await advanceTime();
}

describe("month grid", () => {
  test("an empty diary says so", async () => {
    await renderApp();
    expect(screen.getByText("No records yet")).toBeOnTheScreen();
  });

  test("a day without records has a quieter message", async () => {
    await renderApp({ diary });
    expect(screen.getByText("Nothing recorded on this day.")).toBeOnTheScreen();
  });

  test("a day has one dot per record in the color of its average rating", async () => {
    await renderApp({
      diary: { records: [buildRecord({ rating: 5 }), buildRecord({ rating: 3 })] },
    });
    const dots = within(getDay("Friday, January 22, 2 records, average rating 4")).getAllByTestId(
      "recordDot",
    );
    expect(dots).toHaveLength(2);
    expect(dots[0]).toHaveStyle({ backgroundColor: "#c6333b" });
  });

  test("a day with more than three records shows their count", async () => {
    await renderApp({ diary: { records: Array.from({ length: 4 }, () => buildRecord()) } });
    expect(within(getDay(/January 22/)).getByText("4")).toBeOnTheScreen();
  });

  test("tapping a day lists its records", async () => {
    const alex = buildItem("partner", "Alex");
    await renderApp({
      diary: { items: [alex], records: [buildRecord({ itemIds: [alex.id], rating: 5 })] },
    });
    await pressControl(/January 22/);
    expect(
      screen.getByRole("button", { name: "Alex, 22:40, 30 min, Rating 5 of 5" }),
    ).toBeOnTheScreen();
  });

  test("a future day cannot be selected", async () => {
    await renderApp();
    expect(getDay("Sunday, January 24")).toBeDisabled();
  });

  test.each([
    [0, "SMTWTFS"],
    [1, "MTWTFSS"],
  ] as const)("first weekday %i orders the columns %s", async (firstWeekday, expected) => {
    await renderApp({ locale: { firstWeekday } });
    const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.props.children).join("")).toBe(expected);
  });

  test("a failed read shows Retry instead of an empty month", async () => {
    const services = await renderApp({
      diary: { records: [buildRecord({ startAt: "2026-12-24T20:00" })] },
    });
    jest
      .spyOn(services.databaseStorage.getConnection(), "getAll")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await pressControl("Previous month");
    await pressControl("Retry");
    expect(getDay("Thursday, December 24, 1 record")).toBeOnTheScreen();
  });
});

describe("changing month", () => {
  test("a swipe to the right shows the previous month", async () => {
    await renderApp();
    await swipeMonth(120);
    expect(screen.getByRole("heading", { name: "December" })).toBeOnTheScreen();
  });

  test("there is no month after the current one", async () => {
    await renderApp();
    await swipeMonth(-120);
    expect(screen.getByRole("heading", { name: "January" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });

  test("jumps to a month of another year", async () => {
    await renderApp();
    await pressControl("Choose month");
    await pressControl("Previous year");
    await pressControl("March 2026");
    expect(getDay("Sunday, March 1")).toBeSelected();
  });

  test("Today returns to the current day", async () => {
    await renderApp();
    await pressControl("Previous month");
    await pressControl("Today");
    expect(getDay("Saturday, January 23")).toBeSelected();
  });

  test("keeps the month through a theme change", async () => {
    await renderApp();
    await pressControl("Previous month");
    await pressControl("Settings", "tab");
    await pressControl(/^Theme/);
    await pressControl("Graphite", "radio");
    await pressControl("Back");
    await pressControl("Calendar", "tab");
    expect(screen.getByRole("heading", { name: "December" })).toBeOnTheScreen();
  });
});

describe("adding", () => {
  test("saves on the tapped day in a zone west of UTC", async () => {
    setTimeZone("America/Chicago");
    await renderApp();
    await pressControl("Sunday, January 10");
    await pressControl("Add record");
    expect(screen.getByRole("button", { name: "Date, Sun, Jan 10" })).toBeOnTheScreen();
    await pressControl("Save");
    expect(getDay("Sunday, January 10, 1 record")).toBeSelected();
  });

  test("on another tab the add button means now", async () => {
    await renderApp();
    await pressControl("Sunday, January 10");
    await pressControl("Settings", "tab");
    await pressControl("Add record");
    expect(screen.getByRole("button", { name: "Date, Today" })).toBeOnTheScreen();
  });

  test("today and the add button's day move on at midnight", async () => {
    await renderApp();
    await advanceTime(49 * MINUTE_MS);
    await pressControl("Add record");
    await pressControl("Save");
    expect(getDay("Sunday, January 24, 1 record")).toBeSelected();
  });
});

describe("timer", () => {
  test("Finish fills in the start and the duration", async () => {
    const services = await renderApp();
    await pressControl("Start timer");
    jest.setSystemTime(new Date("2027-01-23T23:36:10"));
    await pressControl("Finish");
    await pressControl("Save");
    const [record] = await getLatestRecords(getAppDatabase(services), 1);
    expect(record).toMatchObject({
      startAt: expect.stringMatching(/^2027-01-23T22:12:00/),
      durationMin: 24,
    });
  });

  test("stops when its record is saved", async () => {
    await renderApp();
    await pressControl("Start timer");
    await pressControl("Finish");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "Start timer" })).toBeOnTheScreen();
  });

  test("keeps running when its draft is discarded", async () => {
    await renderApp();
    await pressControl("Start timer");
    await pressControl("Finish");
    await pressControl("Close");
    await pressControl("Discard");
    expect(screen.getByRole("timer")).toBeOnTheScreen();
  });

  test("keeps its finished duration when the process is killed before Save", async () => {
    const services = await renderApp();
    await pressControl("Start timer");
    jest.setSystemTime(new Date("2027-01-23T23:32"));
    await pressControl("Finish");
    await advanceTime(1000);
    jest.setSystemTime(new Date("2027-01-24T08:00"));
    await restartApp(services);
    expect(await screen.findByLabelText("Duration")).toHaveDisplayValue("20");
  });

  test("survives a restart", async () => {
    const services = await renderApp();
    await pressControl("Start timer");
    jest.setSystemTime(new Date("2027-01-23T23:22:30"));
    await restartApp(services);
    expect(
      screen.getByRole("timer", { name: "Timer running for 10 min, since 23:12" }),
    ).toBeOnTheScreen();
  });

  test("is discarded after confirmation", async () => {
    await renderApp();
    await pressControl("Start timer");
    await pressControl("Discard timer");
    await pressControl("Discard");
    expect(screen.queryByRole("timer")).toBeNull();
  });

  test("asks for the real duration after more than 1,440 minutes", async () => {
    await renderApp();
    await pressControl("Start timer");
    jest.setSystemTime(new Date("2027-01-25T09:00"));
    await pressControl("Finish");
    expect(screen.getByText(/How long was it really\?/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Duration")).toHaveDisplayValue("");
  });
});
