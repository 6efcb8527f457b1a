import { fireEvent, screen } from "expo-router/testing-library";

import { getListItems } from "../../src/db/repositories/listItems";
import type { ListItem } from "../../src/domain/listItem";
import type { DiaryRecord } from "../../src/domain/record";
import { buildItem, buildRecord } from "../support/builders";
import {
  advanceTime,
  getAppDatabase,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import type { TestServices } from "../support/testServices";

const alex = buildItem("partner", "Alex");
const archivedAlex = { ...alex, archived: true };
const alexRecords = ["2027-01-23T08:00", "2027-01-23T20:00"].map((startAt) =>
  buildRecord({ startAt, itemIds: [alex.id] }),
);

async function openLists(
  items: ListItem[] = [],
  records: DiaryRecord[] = [],
): Promise<TestServices> {
  const services = await renderApp({ diary: { items, records }, url: "/settings" });
  await pressControl("Lists");
  return services;
}

function getStoredItems(services: TestServices): Promise<ListItem[]> {
  return getListItems(getAppDatabase(services));
}

async function addPartner(name: string): Promise<void> {
  await pressControl("Add partner");
  await typeText("Name", name);
  await pressControl("Save");
}

test("acceptance check 3: adding “a” beside the partner “A” shows a duplicate error", async () => {
  const services = await openLists([buildItem("partner", "A")]);
  await addPartner("a");
  expect(screen.getByRole("alert")).toHaveTextContent("“A” is already in this list.");
  expect(await getStoredItems(services)).toHaveLength(1);
});

test("acceptance check 4: deleting a used partner offers Archive, which hides it from the picker only", async () => {
  await openLists([alex, buildItem("partner", "Sam")], alexRecords);
  await pressControl("Alex, 2 records");
  await pressControl("Delete");
  expect(screen.getByRole("heading", { name: "“Alex” is on 2 records" })).toBeOnTheScreen();
  await pressControl("Archive");

  await pressControl("Back");
  await pressControl("History", "tab");
  expect(screen.getAllByRole("button", { name: /^Alex, .*30 min/ })).toHaveLength(2);

  await pressControl("Add record");
  await pressControl("Add partner");
  expect(screen.getAllByRole("checkbox", { name: "Sam" })).not.toHaveLength(0);
  expect(screen.queryByRole("checkbox", { name: /Alex/ })).toBeNull();
});

describe("adding", () => {
  test.each([
    ["Partners", "partner"],
    ["Places", "place"],
    ["Clothing", "clothing"],
    ["Props", "prop"],
    ["Poses", "pose"],
  ])("the %s tab adds to its own list", async (tabName, kind) => {
    const services = await openLists();
    await pressControl(tabName, "tab");
    await pressControl("Add the first one");
    await typeText("Name", "  New   name ");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "New name, 0 records" })).toBeOnTheScreen();
    expect(await getStoredItems(services)).toMatchObject([{ kind, name: "New name" }]);
  });

  test.each([
    ["émile", "“Émile” is already in this list."],
    [" Émile ", "“Émile” is already in this list."],
    ["  ", "Enter a name."],
    ["x".repeat(41), "Use 40 characters or fewer."],
  ])("refuses the name '%s'", async (name, message) => {
    await openLists([buildItem("partner", "Émile")]);
    await addPartner(name);
    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  test("accepts Emile beside Émile", async () => {
    const services = await openLists([buildItem("partner", "Émile")]);
    await addPartner("Emile");
    expect(await getStoredItems(services)).toMatchObject([{ name: "Émile" }, { name: "Emile" }]);
  });

  test("an archived item's name offers to unarchive it", async () => {
    const services = await openLists([archivedAlex]);
    await addPartner("alex");
    expect(screen.getByText("“Alex” is in this list, but archived.")).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText("Unarchive"));
    await advanceTime();
    expect(await getStoredItems(services)).toMatchObject([{ id: alex.id, archived: false }]);
  });

  test("a failed write shows an error and can be retried", async () => {
    const services = await openLists();
    jest
      .spyOn(services.databaseStorage.getConnection(), "run")
      .mockRejectedValueOnce(new Error("disk I/O error"));
    await addPartner("Sam");
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ name: "Sam" }]);
  });

  test("closing with a typed name asks first, and Keep editing restores it", async () => {
    await openLists();
    await pressControl("Add partner");
    await typeText("Name", "Sam");
    await pressControl("Close");
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sam");
  });
});

describe("editing", () => {
  test("a rename changes the name on every record", async () => {
    await openLists([alex], alexRecords);
    await pressControl("Alex, 2 records");
    await typeText("Name", "A.");
    expect(
      screen.getByText("A new name also shows on all 2 records that use it."),
    ).toBeOnTheScreen();
    await pressControl("Save");
    await pressControl("Back");
    await pressControl("History", "tab");
    expect(screen.getAllByRole("button", { name: /^A\., .*30 min/ })).toHaveLength(2);
  });

  test("an item may change the case of its own name", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await typeText("Name", "ALEX");
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ name: "ALEX" }]);
  });

  test("stores a color and a suggested emoji", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await pressControl("Teal", "radio");
    await pressControl("🌿", "checkbox");
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ color: "#009fac", emoji: "🌿" }]);
  });

  test("stores any emoji from the keyboard", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await pressControl("Other emoji");
    await typeText("Any emoji from your keyboard", "👩🏽‍🚀");
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ emoji: "👩🏽‍🚀" }]);
  });

  test("refuses two emoji", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await pressControl("Other emoji");
    await typeText("Any emoji from your keyboard", "🌙🌙");
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter one emoji, or leave this empty.");
    expect(await getStoredItems(services)).toMatchObject([{ emoji: null }]);
  });

  test("tapping the selected emoji removes it", async () => {
    const services = await openLists([{ ...alex, emoji: "🦊" }]);
    await pressControl("Alex, 0 records");
    await pressControl("🦊", "checkbox");
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ emoji: null }]);
  });

  test("Archive also saves a typed name", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await typeText("Name", "A.");
    await pressControl("Archive");
    expect(await getStoredItems(services)).toMatchObject([{ name: "A.", archived: true }]);
  });

  test("renaming an archived item leaves it archived", async () => {
    const services = await openLists([archivedAlex]);
    await pressControl("Alex, 0 records");
    await typeText("Name", "A.");
    await pressControl("Save");
    expect(await getStoredItems(services)).toMatchObject([{ name: "A.", archived: true }]);
  });

  test("an archived row unarchives in one tap", async () => {
    await openLists([archivedAlex]);
    expect(screen.getByRole("heading", { name: "Archived" })).toBeOnTheScreen();
    await pressControl("Unarchive Alex");
    expect(screen.queryByRole("heading", { name: "Archived" })).toBeNull();
  });
});

describe("deleting", () => {
  test("an unused item is deleted after a confirmation", async () => {
    const services = await openLists([alex]);
    await pressControl("Alex, 0 records");
    await pressControl("Delete");
    expect(await getStoredItems(services)).toHaveLength(1);
    await pressControl("Delete");
    expect(screen.getByRole("heading", { name: "No partners yet" })).toBeOnTheScreen();
  });

  test.each([
    ["a used item", alex],
    ["a used, archived item", archivedAlex],
  ])("%s offers renaming", async (_description, item) => {
    await openLists([item], alexRecords);
    await pressControl("Alex, 2 records");
    await pressControl("Delete");
    expect(screen.getByText(/Renaming changes it on every record/)).toBeOnTheScreen();
    await pressControl("Rename");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alex");
  });

  test("a partner named %{count} is shown as typed", async () => {
    await openLists([{ ...alex, name: "%{count}" }], alexRecords);
    await pressControl("%{count}, 2 records");
    await pressControl("Delete");
    expect(screen.getByRole("heading", { name: "“%{count}” is on 2 records" })).toBeOnTheScreen();
  });
});
