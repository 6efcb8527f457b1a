import { screen } from "expo-router/testing-library";

import { getCustomFields } from "../../src/db/repositories/customFields";
import { getRecord } from "../../src/db/repositories/records";
import type { CustomField, CustomValues } from "../../src/domain/customField";
import { buildRecord } from "../support/builders";
import { buySelectedOffer } from "../support/membership";
import {
  type AppOptions,
  getAppDatabase,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import type { TestServices } from "../support/testServices";

const FIELDS: CustomField[] = [
  { id: "date", label: "Date night", type: "bool", sortOrder: 0 },
  { id: "sleep", label: "Sleep", type: "number", sortOrder: 1 },
  { id: "mood", label: "Mood", type: "text", sortOrder: 2 },
];
const DETAIL_URL = "/record/first";
const EDITOR_URL = "/record/first/edit";

/** Renders a member's diary with `FIELDS` and one record that has `customValues`. */
function renderDiary(customValues: CustomValues, options: AppOptions): Promise<TestServices> {
  const records = [buildRecord({ id: "first", customValues })];
  return renderApp({ membership: "active", diary: { fields: FIELDS, records }, ...options });
}

async function saveValues(services: TestServices): Promise<CustomValues | undefined> {
  await pressControl("Save");
  return (await getRecord(getAppDatabase(services), "first"))?.customValues;
}

describe("managing fields", () => {
  const url = "/custom-fields";

  test("creates a field of the chosen type", async () => {
    await renderApp({ url, membership: "active" });
    await pressControl("Add field");
    await typeText("Name", "  Glasses of  wine ");
    await pressControl("Number", "radio");
    await pressControl("Save");
    expect(
      screen.getByRole("button", { name: "Glasses of wine, Number · 0 records" }),
    ).toBeOnTheScreen();
  });

  test("creates a suggested field", async () => {
    const services = await renderApp({ url, membership: "active" });
    await pressControl("Add “Date night”");
    await pressControl("Save");
    expect(await getCustomFields(getAppDatabase(services))).toMatchObject([
      { label: "Date night", type: "bool" },
    ]);
  });

  test.each([
    [" ", /Enter a name/],
    ["SLEEP", /“Sleep” is already in this list/],
    ["x".repeat(41), /Use 40 characters or fewer/],
  ])("rejects the name %j", async (name, message) => {
    const services = await renderDiary({}, { url });
    await pressControl("Add field");
    await typeText("Name", name);
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(await getCustomFields(getAppDatabase(services))).toEqual(FIELDS);
  });

  test("keeps the typed name when the write fails", async () => {
    const services = await renderDiary({}, { url });
    await services.databaseStorage.getConnection().execute("PRAGMA query_only = ON");
    await pressControl("Add field");
    await typeText("Name", "Music");
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/That couldn’t be saved/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Music");
  });

  test("opens the form after a non-member buys the membership", async () => {
    await renderApp({ url });
    await pressControl("Add field");
    expect(screen.queryByRole("heading", { name: "New field" })).toBeNull();
    await buySelectedOffer();
    expect(screen.getByRole("heading", { name: "New field" })).toBeOnTheScreen();
  });

  test("lets a lapsed member rename a field", async () => {
    await renderDiary({ sleep: "7" }, { url, membership: "lapsed" });
    await pressControl(/^Sleep/);
    await typeText("Name", "sleep");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "sleep, Number · 1 record" })).toBeOnTheScreen();
  });

  test("says how many records lose a value before deleting", async () => {
    const services = await renderDiary({ sleep: "7" }, { url });
    await pressControl(/^Sleep/);
    await pressControl("Delete field");
    expect(screen.getByText(/^1 record will lose its value/)).toBeOnTheScreen();
    await pressControl("Cancel");
    expect(await getCustomFields(getAppDatabase(services))).toEqual(FIELDS);
  });

  test("lets a lapsed member delete a field", async () => {
    const services = await renderDiary({ sleep: "7" }, { url, membership: "lapsed" });
    await pressControl(/^Sleep/);
    await pressControl("Delete field");
    await pressControl("Delete");
    expect(screen.queryByRole("button", { name: /^Sleep/ })).toBeNull();
    expect(await getCustomFields(getAppDatabase(services))).toHaveLength(2);
  });
});

describe("values in the editor", () => {
  const url = EDITOR_URL;

  test("stores No and 0, and nothing for an unset field", async () => {
    const services = await renderDiary({}, { url });
    await pressControl("No", "radio");
    await typeText("Sleep", "0");
    expect(await saveValues(services)).toEqual({ date: "false", sleep: "0" });
  });

  test("unsets a yes or no when its answer is pressed again", async () => {
    const services = await renderDiary({ date: "false" }, { url });
    expect(screen.queryByText("Not set")).toBeNull();
    await pressControl("No", "radio");
    expect(screen.getByText("Not set")).toBeOnTheScreen();
    expect(await saveValues(services)).toEqual({});
  });

  test("accepts the locale's decimal separator", async () => {
    const services = await renderDiary({}, { url, locale: { decimalSeparator: "," } });
    await typeText("Sleep", "7,5");
    expect(await saveValues(services)).toEqual({ sleep: "7.5" });
  });

  test("makes a number negative without a minus key", async () => {
    const services = await renderDiary({ sleep: "2.5" }, { url });
    await pressControl("Plus or minus: Sleep");
    expect(await saveValues(services)).toEqual({ sleep: "-2.5" });
  });

  test.each([
    ["Sleep", "seven", /Enter a number such as 2\.5/],
    ["Mood", "x".repeat(201), /Use 200 characters or fewer/],
  ])("rejects an invalid value in %s", async (label, text, message) => {
    const services = await renderDiary({}, { url });
    await typeText(label, text);
    expect(await saveValues(services)).toEqual({});
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  test("shows a lapsed member only the fields that have a value", async () => {
    await renderDiary({ sleep: "7" }, { url, membership: "lapsed" });
    expect(screen.getByLabelText("Sleep")).toHaveDisplayValue("7");
    expect(screen.queryByLabelText("Mood")).toBeNull();
  });

  test("lets a lapsed member clear and retype a value", async () => {
    const services = await renderDiary({ sleep: "7" }, { url, membership: "lapsed" });
    await typeText("Sleep", "");
    await typeText("Sleep", "8");
    expect(await saveValues(services)).toEqual({ sleep: "8" });
  });

  test("keeps every value when a lapsed member edits something else", async () => {
    const values = { date: "false", sleep: "1.200", mood: "Calm" };
    const locale = { decimalSeparator: "," };
    const services = await renderDiary(values, { url, membership: "lapsed", locale });
    await typeText("Duration", "45");
    await pressControl("Save");
    expect(await getRecord(getAppDatabase(services), "first")).toMatchObject({
      durationMin: 45,
      customValues: { date: "false", sleep: "1.200", mood: "Calm" },
    });
  });
});

test("the detail shows a lapsed member No and 0, and omits an unset field", async () => {
  await renderDiary({ date: "false", sleep: "0" }, { url: DETAIL_URL, membership: "lapsed" });
  expect(screen.getByText("No")).toBeOnTheScreen();
  expect(screen.getByText("0")).toBeOnTheScreen();
  expect(screen.queryByText("Mood")).toBeNull();
});

test("closing a renamed field asks first and keeps what was typed", async () => {
  await renderDiary({}, { url: "/custom-fields" });
  await pressControl(/^Mood/);
  await typeText("Name", "Feeling");
  await pressControl("Close");
  await pressControl("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Feeling");
});
