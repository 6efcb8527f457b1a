import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { buildItem, buildRecord } from "../support/builders";
import { advanceTime, pressControl, renderApp, typeText } from "../support/renderApp";
import { setTimeZone } from "../support/timeZone";

type RenderedElement = ReturnType<typeof screen.getByRole>;

const alex = buildItem("partner", "Alex");
const emile = buildItem("partner", "Émile", { archived: true });
const bedroom = buildItem("place", "Bedroom");
const hotel = buildItem("place", "Hotel");
const candles = buildItem("prop", "Candles");

/** Each record has its own duration, by which the tests recognize its card. */
const diary = {
  items: [alex, emile, bedroom, hotel, candles],
  records: [
    buildRecord({
      durationMin: 1,
      startAt: "2027-01-23T08:00",
      itemIds: [alex.id],
      locationId: bedroom.id,
      rating: 5,
    }),
    buildRecord({
      durationMin: 2,
      startAt: "2027-01-22T22:40",
      itemIds: [alex.id, candles.id],
      locationId: hotel.id,
      rating: 5,
      protection: "condom",
    }),
    buildRecord({
      durationMin: 3,
      startAt: "2027-01-22T07:15",
      itemIds: [alex.id],
      locationId: hotel.id,
      rating: 3,
      notes: "Breakfast at the Café, 100% worth it",
    }),
    buildRecord({
      durationMin: 4,
      startAt: "2027-01-10T21:00",
      itemIds: [emile.id],
      locationId: hotel.id,
      rating: 5,
    }),
    buildRecord({ durationMin: 5, startAt: "2026-12-24T23:00", notes: "我爱你" }),
  ],
};

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getRowIndex(element: RenderedElement): number {
  const index = element.props.index as number | undefined;
  return index ?? (element.parent ? getRowIndex(element.parent) : -1);
}

function getShownDurations(): number[] {
  return screen
    .queryAllByRole("button", { name: /, \d+ min/ })
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((card) => Number(/(\d+) min/.exec(card.props.accessibilityLabel as string)?.[1]));
}

function getHighlights(): unknown[] {
  return screen.queryAllByTestId("searchMatch").map((match) => match.props.children);
}

async function chooseFilter(category: string, name: string, role = "radio"): Promise<void> {
  await pressControl(category);
  await pressControl(name, role);
}

describe("the list", () => {
  test("shows every record, newest first", async () => {
    await renderApp({ diary });
    await pressControl("History", "tab");
    expect(getShownDurations()).toEqual([1, 2, 3, 4, 5]);
  });

  test("heads each day once", async () => {
    await renderApp({ diary, url: "/history" });
    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "History",
      "Today",
      "Yesterday",
      "Sun, Jan 10",
      "Thu, Dec 24, 2026",
    ]);
  });

  test("groups by the day in the device's time zone", async () => {
    setTimeZone("America/Los_Angeles");
    await renderApp({
      diary: { records: [buildRecord({ startAt: "2027-01-11T00:30+01:00" })] },
      url: "/history",
    });
    expect(screen.getByRole("heading", { name: "Sun, Jan 10" })).toBeOnTheScreen();
  });

  test("loads the next page near the end", async () => {
    const records = Array.from({ length: 25 }, (_, index) =>
      buildRecord({ durationMin: index + 1, startAt: `2027-01-22T12:${59 - index}` }),
    );
    await renderApp({ diary: { records }, url: "/history" });
    fireEvent.scroll(screen.getByTestId("historyList"), {
      nativeEvent: { contentOffset: { x: 0, y: 800 } },
    });
    await advanceTime(500);
    expect(getShownDurations()).toContain(25);
  });

  test("an empty diary offers a first record, which then appears", async () => {
    await renderApp({ url: "/history" });
    expect(screen.getByRole("heading", { name: "No records yet" })).toBeOnTheScreen();
    await pressControl("Add a record");
    await pressControl("Save");
    expect(getShownDurations()).toEqual([30]);
  });

  test("a failed read offers Retry", async () => {
    const services = await renderApp({ diary, url: "/history" });
    jest
      .spyOn(services.databaseStorage.getConnection(), "getAll")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await typeText("Search", "hotel");
    await pressControl("Retry");
    expect(getShownDurations()).toEqual([2, 3, 4]);
  });
});

describe("filters", () => {
  test("partner, place and rating combine", async () => {
    await renderApp({ diary, url: "/history" });
    await chooseFilter("Partner", "Alex");
    await chooseFilter("Place", "Hotel");
    await chooseFilter("Rating", "Rating 5", "button");
    expect(getShownDurations()).toEqual([2]);
  });

  test("show and announce the match count", async () => {
    await renderApp({ diary, url: "/history" });
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
    await chooseFilter("Place", "Hotel");
    expect(screen.getByText("3")).toBeOnTheScreen();
    expect(announce.mock.calls).toEqual([["3 records"]]);
  });

  test("offer an archived partner", async () => {
    await renderApp({ diary, url: "/history" });
    await chooseFilter("Partner", "Émile, Archived");
    expect(getShownDurations()).toEqual([4]);
  });

  test("offer the records without a partner", async () => {
    await renderApp({ diary, url: "/history" });
    await chooseFilter("Partner", "No partner", "button");
    expect(getShownDurations()).toEqual([5]);
  });

  test("clear in one tap", async () => {
    await renderApp({ diary, url: "/history" });
    await chooseFilter("Partner", "Alex");
    await chooseFilter("Place", "Hotel");
    await pressControl("Clear filters");
    expect(getShownDurations()).toEqual([1, 2, 3, 4, 5]);
  });

  test("keep a partner named %{count} as typed", async () => {
    const partner = buildItem("partner", "%{count}");
    await renderApp({ diary: { items: [partner] }, url: `/records?items=${partner.id}` });
    expect(screen.getByRole("button", { name: "Remove filter: %{count}" })).toBeOnTheScreen();
  });
});

describe("search", () => {
  test.each([
    ["CAFE", [3], ["Café"]],
    ["%", [3], ["%"]],
    ["爱", [5], ["爱"]],
    ["emile", [4], ["Émile"]],
    ["bedr", [1], ["Bedr"]],
  ])("for %s lists and highlights its matches", async (typedText, durations, highlights) => {
    await renderApp({ diary, url: "/history" });
    await typeText("Search", typedText);
    expect(getShownDurations()).toEqual(durations);
    expect(getHighlights()).toEqual(highlights);
  });

  test("shows a matching prop, which the card otherwise omits", async () => {
    await renderApp({ diary, url: "/history" });
    await typeText("Search", "candle");
    expect(screen.getByRole("button", { name: /2 min.*, Candles$/ })).toBeOnTheScreen();
    expect(getHighlights()).toEqual(["Candle"]);
  });

  test("shows a match deep in a long note", async () => {
    const notes = `${"Nothing much happened. ".repeat(80)}Then the thunder.`;
    await renderApp({ diary: { records: [buildRecord({ notes })] }, url: "/history" });
    await typeText("Search", "thunder");
    expect(screen.getByText("…Nothing much happened. Then the thunder.")).toBeOnTheScreen();
  });

  test("without a match offers to show all records", async () => {
    await renderApp({ diary, url: "/history" });
    await typeText("Search", "_");
    expect(screen.getByRole("heading", { name: "No matches" })).toBeOnTheScreen();
    await pressControl("Show all records");
    expect(getShownDurations()).toEqual([1, 2, 3, 4, 5]);
  });
});

describe("returning to History", () => {
  test("keeps the filter and the search", async () => {
    await renderApp({ diary, url: "/history" });
    await chooseFilter("Partner", "Alex");
    await typeText("Search", "hotel");
    await pressControl(/, 2 min/);
    await pressControl("Back");
    expect(getShownDurations()).toEqual([2, 3]);
  });

  test("drops a record that was deleted meanwhile", async () => {
    await renderApp({ diary, url: "/history" });
    await pressControl(/, 2 min/);
    await pressControl("Delete record");
    await pressControl("Delete");
    expect(getShownDurations()).toEqual([1, 3, 4, 5]);
  });

  test("reads a write's result only once the tab is focused again", async () => {
    const services = await renderApp({ diary, url: "/history" });
    await pressControl("Calendar", "tab");
    const getAll = jest.spyOn(services.databaseStorage.getConnection(), "getAll");
    const countPageReads = () =>
      getAll.mock.calls.filter(([sql]) => sql.includes("AS page")).length;
    await pressControl("Add record");
    await pressControl("Save");
    expect(countPageReads()).toBe(0);

    await pressControl("History", "tab");
    expect(getShownDurations()).toEqual([30, 1, 2, 3, 4, 5]);
    expect(countPageReads()).toBe(1);
  });
});

describe("the filtered list", () => {
  test.each([
    ["Alex, 3 records", [1, 2, 3]],
    ["Place, Hotel", [2, 3, 4]],
    ["Protection, Condom", [2]],
    [/Candles/, [2]],
  ])("opens from %s on Record detail", async (controlName, durations) => {
    await renderApp({ diary, url: `/record/${diary.records[1]?.id}` });
    await pressControl(controlName);
    expect(getShownDurations()).toEqual(durations);
  });

  test("goes back to the record that opened it, also after showing that record again", async () => {
    await renderApp({ diary, url: `/record/${diary.records[1]?.id}` });
    await pressControl("Place, Hotel");
    await pressControl(/, 2 min/);
    await pressControl("Back");
    expect(screen.getByRole("heading", { name: "3 records" })).toBeOnTheScreen();
    await pressControl("Back");
    expect(screen.getByRole("button", { name: "Edit" })).toBeOnTheScreen();
  });

  test.each([
    { query: `items=${candles.id}`, label: "Candles", durations: [2] },
    { query: "protection=condom", label: "Protection: Condom", durations: [2] },
    { query: "noPartner=true", label: "No partner", durations: [5] },
    {
      query: "from=2027-01-18&to=2027-01-24",
      label: "Jan 18 – Jan 24, 2027",
      durations: [1, 2, 3],
    },
    { query: "items=unknown", label: "Deleted item", durations: [] },
  ])("shows $label as a removable chip", async ({ query, label, durations }) => {
    await renderApp({ diary, url: `/records?${query}` });
    expect(getShownDurations()).toEqual(durations);
    await pressControl(`Remove filter: ${label}`);
    expect(getShownDurations()).toEqual([1, 2, 3, 4, 5]);
  });
});
