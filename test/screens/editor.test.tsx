import { router } from "expo-router";
import { act, fireEvent, screen, within } from "expo-router/testing-library";

import { getListItems } from "../../src/db/repositories/listItems";
import { buildItem, buildRecord } from "../support/builders";
import {
  advanceTime,
  getAppDatabase,
  getStoredRecords,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  type AppOptions,
} from "../support/renderApp";

async function openEditor(options: AppOptions = {}) {
  const services = await renderApp(options);
  await pressControl("Add record");
  return services;
}

async function pickStart(label: "Date" | "Time", localIsoText: string) {
  await pressControl(new RegExp(`^${label}, `));
  await typeText(label, localIsoText);
}

test("acceptance check 2: a duration of 0 is refused, and 30 gives the day one dot", async () => {
  const services = await openEditor();
  await typeText("Duration", "0");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter whole minutes from 1 to 1,440.");
  expect(await getStoredRecords(services)).toEqual([]);

  await typeText("Duration", "30");
  await pressControl("Save");
  const day = screen.getByRole("button", { name: "Saturday, January 23, 1 record" });
  expect(within(day).getAllByTestId("recordDot")).toHaveLength(1);
});

describe("saving", () => {
  test("Save alone gives a record of 30 minutes that starts now", async () => {
    const services = await openEditor();
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([
      {
        startAt: expect.stringMatching(/^2027-01-23T22:12:00/),
        durationMin: 30,
        protection: "none",
        timeZone: "Europe/Berlin",
      },
    ]);
  });

  test("stores every field", async () => {
    const items = [
      buildItem("partner", "Alex", { id: "1" }),
      buildItem("pose", "Spooning", { id: "2" }),
      buildItem("place", "Hotel", { id: "3" }),
    ];
    const services = await openEditor({ diary: { items } });
    await pickStart("Date", "2027-01-20T12:00");
    await pickStart("Time", "2027-01-23T07:15");
    await pressControl("45 min", "radio");
    await pressControl("Rating 4 of 5", "radio");
    await typeText("Notes", "Rain all morning.");
    await pressControl("Alex", "checkbox");
    await pressControl("Condom", "radio");
    await pressControl("Hotel", "radio");
    await pressControl(/^Poses/);
    await pressControl("Spooning", "checkbox");
    await pressControl("Done");
    await typeText("Calories", "１４２");
    await typeText("Avg heart rate", "104");
    await typeText("Max heart rate", "138");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([
      {
        startAt: "2027-01-20T06:15:00.000Z",
        durationMin: 45,
        rating: 4,
        notes: "Rain all morning.",
        itemIds: ["1", "2"],
        locationId: "3",
        protection: "condom",
        calories: 142,
        hrAvg: 104,
        hrMax: 138,
        healthSource: "manual",
      },
    ]);
  });

  test("a double tap on Save stores one record", async () => {
    const services = await openEditor();
    const saveButton = screen.getByRole("button", { name: "Save" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(await getStoredRecords(services)).toHaveLength(1);
  });

  test("the calendar then shows the record's day", async () => {
    await openEditor();
    await pickStart("Date", "2026-11-05T12:00");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "Thursday, November 5, 1 record" })).toBeSelected();
  });

  test("a failed write shows an error, keeps the draft and can be retried", async () => {
    const services = await openEditor();
    await typeText("Notes", "Keep me");
    jest
      .spyOn(services.databaseStorage.getConnection(), "run")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
    expect(await getStoredRecords(services)).toEqual([]);

    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([{ notes: "Keep me" }]);
  });

  test("a full disk is named and loses nothing", async () => {
    const storedRecord = buildRecord();
    const services = await openEditor({ diary: { records: [storedRecord] } });
    await services.databaseStorage.getConnection().execute("PRAGMA max_page_count = 1");
    await typeText("Notes", "月".repeat(2000));
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/This phone is out of storage/);
    expect(await getStoredRecords(services)).toEqual([storedRecord]);
  });
});

describe("invalid input", () => {
  test.each(["1.5", "-3", "abc", ""])("keeps the duration %j and shows its error", async (text) => {
    await openEditor();
    await typeText("Duration", text);
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/whole minutes/);
    expect(screen.getByLabelText("Duration")).toHaveDisplayValue(text);
  });

  test("says that the maximum heart rate is below the average", async () => {
    await openEditor();
    await typeText("Avg heart rate", "118");
    await typeText("Max heart rate", "96");
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Max can’t be lower than the average.");
  });

  test("keeps notes whose last emoji crosses the limit, and stores nothing", async () => {
    const services = await openEditor();
    const notes = `${"a".repeat(1999)}👩‍❤️‍👨`;
    await typeText("Notes", notes);
    await pressControl("Save");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue(notes);
    expect(await getStoredRecords(services)).toEqual([]);
  });

  test("a future time today offers yesterday", async () => {
    const services = await openEditor();
    await pickStart("Time", "2027-01-23T23:45");
    await pressControl("Use yesterday");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([
      { startAt: "2027-01-22T22:45:00.000Z" },
    ]);
  });
});

describe("lists", () => {
  test("shows the prefilled partner as selected", async () => {
    const alex = buildItem("partner", "Alex");
    await openEditor({
      diary: { items: [alex], records: [1, 2, 3].map(() => buildRecord({ itemIds: [alex.id] })) },
    });
    expect(screen.getByRole("checkbox", { name: "Alex" })).toBeChecked();
  });

  test("offers the most used item first", async () => {
    const items = [buildItem("partner", "Alex"), buildItem("partner", "Sam", { id: "sam" })];
    await openEditor({ diary: { items, records: [buildRecord({ itemIds: ["sam"] })] } });
    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Sam");
  });

  test("adds a partner inline and selects it", async () => {
    await openEditor();
    await pressControl("Add partner");
    await typeText("Name", " Zoë ");
    await pressControl("Add “Zoë”");
    expect(screen.getByRole("checkbox", { name: "Zoë" })).toBeChecked();
  });

  test("a double tap on Add gives one selected partner", async () => {
    await openEditor();
    await pressControl("Add partner");
    await typeText("Name", "Zoë");
    const addButton = screen.getByRole("button", { name: "Add “Zoë”" });
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await advanceTime();
    expect(screen.getByRole("checkbox", { name: "Zoë" })).toBeChecked();
  });

  test("refuses a name that differs only in case", async () => {
    await openEditor({ diary: { items: [buildItem("partner", "Émile")] } });
    await pressControl("Add partner");
    await typeText("Name", "émile");
    fireEvent(screen.getByLabelText("Name"), "submitEditing");
    expect(await screen.findByRole("alert")).toHaveTextContent("“Émile” is already in this list.");
  });

  test("only a tapped suggestion becomes an item", async () => {
    const services = await openEditor();
    await pressControl(/^Props/);
    await pressControl("Candles");
    expect(await getListItems(getAppDatabase(services))).toMatchObject([
      { kind: "prop", name: "Candles" },
    ]);
  });
});

describe("draft", () => {
  test("an unchanged draft closes without a question", async () => {
    await openEditor();
    await pressControl("Close");
    expect(screen.getByText("No records yet")).toBeOnTheScreen();
  });

  test("going back from a changed draft asks first", async () => {
    await openEditor();
    await typeText("Notes", "Keep me");
    act(() => router.back());
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Keep me");
  });

  test("returns after the process is killed", async () => {
    const services = await openEditor();
    await typeText("Notes", "Keep me");
    await advanceTime(1000);
    await restartApp(services);
    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Keep me");
  });

  test("is stored at once when the app leaves the foreground", async () => {
    const services = await openEditor();
    await typeText("Notes", "Keep me");
    act(() => services.appLifecycle.setState("inactive"));
    act(() => services.appLifecycle.setState("active"));
    await restartApp(services);
    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Keep me");
  });

  test.each([["Save"], ["Close", "Discard"]])(
    "does not return after %s",
    async (...buttonNames) => {
      const services = await openEditor();
      await typeText("Notes", "First");
      await advanceTime(1000);
      await typeText("Notes", "Second");
      for (const name of buttonNames) await pressControl(name);
      await advanceTime(1000);
      await restartApp(services);
      expect(screen.getByRole("heading", { name: "January" })).toBeOnTheScreen();
    },
  );
});
