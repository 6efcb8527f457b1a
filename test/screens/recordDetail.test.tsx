import { screen } from "expo-router/testing-library";

import { saveDraft } from "../../src/db/repositories/draft";
import { createEditDraft } from "../../src/domain/recordDraft";
import { buildItem, buildRecord } from "../support/builders";
import {
  advanceTime,
  getAppDatabase,
  getStoredRecords,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/renderApp";
import { setTimeZone } from "../support/timeZone";

const items = [
  buildItem("partner", "Alex", { id: "1" }),
  buildItem("pose", "Spooning", { id: "2" }),
  buildItem("place", "Hotel", { id: "3" }),
];
const record = buildRecord({
  durationMin: 45,
  itemIds: ["1", "2"],
  locationId: "3",
  protection: "condom",
  rating: 5,
  notes: "After the concert",
  calories: 0,
  hrAvg: 104,
  hrMax: 138,
  healthSource: "health",
});

function openDetail(shownRecord = record) {
  return renderApp({ url: `/record/${shownRecord.id}`, diary: { items, records: [shownRecord] } });
}

test("shows every field", async () => {
  await openDetail();
  const expectedTexts = [
    "Friday · 22:40 – 23:25",
    "January 22",
    "Alex",
    "45 min",
    "Hotel",
    "Condom",
    "After the concert",
    "Spooning",
    "0 kcal",
    "104 bpm",
    "138 bpm",
    "Imported from Health",
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Rating 5 of 5" })).toBeOnTheScreen();
});

test("also gives the time as recorded in another zone", async () => {
  const berlinRecord = buildRecord({ startAt: "2027-02-01T00:30+01:00" });
  setTimeZone("America/Los_Angeles");
  await openDetail(berlinRecord);
  expect(screen.getByRole("heading", { name: "January 31" })).toBeOnTheScreen();
  expect(screen.getByText("Recorded as Feb 1, 00:30 (Europe/Berlin)")).toBeOnTheScreen();
});

test("shows a record whose zone the device does not know", async () => {
  await openDetail(buildRecord({ timeZone: "Future/Zone" }));
  expect(screen.getByRole("heading", { name: "January 22" })).toBeOnTheScreen();
});

test("an edit changes only what was edited", async () => {
  const services = await openDetail();
  await pressControl("Edit");
  await typeText("Notes", "Edited");
  await pressControl("Save");
  expect(screen.getByText("Edited")).toBeOnTheScreen();
  expect(await getStoredRecords(services)).toEqual([
    { ...record, notes: "Edited", updatedAt: expect.stringMatching(/^2027-01-23/) },
  ]);
});

test("saves an edit of a record that looks future after the clock was set back", async () => {
  jest.setSystemTime(new Date("2027-01-20T12:00"));
  const services = await openDetail();
  await pressControl("Edit");
  await typeText("Notes", "Edited");
  await pressControl("Save");
  expect(await getStoredRecords(services)).toMatchObject([{ notes: "Edited" }]);
});

test("an edit that was interrupted by a restart updates the same record", async () => {
  const services = await openDetail();
  await pressControl("Edit");
  await typeText("Notes", "Edited");
  await advanceTime(1000);
  await restartApp(services);
  await pressControl("Save");
  expect(await getStoredRecords(services)).toMatchObject([{ id: record.id, notes: "Edited" }]);
});

test("Edit never opens the draft of another record", async () => {
  const services = await openDetail();
  await saveDraft(
    getAppDatabase(services),
    createEditDraft(buildRecord({ notes: "Another" }), [], "."),
  );
  await pressControl("Edit");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("After the concert");
});

test("a cancelled deletion keeps the record", async () => {
  const services = await openDetail();
  await pressControl("Delete record");
  await pressControl("Cancel");
  expect(await getStoredRecords(services)).toHaveLength(1);
});

test("a confirmed deletion returns to the calendar", async () => {
  await openDetail();
  await pressControl("Delete record");
  await pressControl("Delete");
  expect(screen.getByText("No records yet")).toBeOnTheScreen();
});

test("deleting in the editor also closes the detail", async () => {
  await openDetail();
  await pressControl("Edit");
  await typeText("Notes", "Edited");
  await pressControl("Delete record");
  await pressControl("Delete");
  expect(screen.getByText("No records yet")).toBeOnTheScreen();
});

test.each(["/record/missing", "/record/missing/edit"])(
  "%s says that the record is not here",
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText("This record isn’t here")).toBeOnTheScreen();
  },
);
