import { screen } from "expo-router/testing-library";

import { getListItems } from "../../src/db/repositories/listItems";
import { buildItem, buildRecord } from "../support/builders";
import {
  getAppDatabase,
  getStoredRecords,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const archivedAlex = buildItem("partner", "Alex", { archived: true });

describe("archived items", () => {
  test("keeps archived items on a record through an edit", async () => {
    const place = buildItem("place", "Old flat", { archived: true });
    const record = buildRecord({ itemIds: [archivedAlex.id], locationId: place.id });
    const services = await renderApp({
      diary: { items: [archivedAlex, place], records: [record] },
      url: `/record/${record.id}/edit`,
    });
    expect(screen.getByRole("checkbox", { name: "Alex" })).toBeChecked();
    await typeText("Notes", "Edited");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([
      { notes: "Edited", itemIds: [archivedAlex.id], locationId: place.id },
    ]);
  });

  test("does not prefill a new record with archived items", async () => {
    const place = buildItem("place", "Old flat", { archived: true });
    const records = [buildRecord({ itemIds: [archivedAlex.id], locationId: place.id })];
    const services = await renderApp({ diary: { items: [archivedAlex, place], records } });
    await pressControl("Add record");
    await typeText("Notes", "New");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toContainEqual(
      expect.objectContaining({ notes: "New", itemIds: [], locationId: null }),
    );
  });

  test("unarchives and selects an item whose name is added inline", async () => {
    const services = await renderApp({ diary: { items: [archivedAlex] }, url: "/record/new" });
    await pressControl("Add partner");
    await typeText("Name", "alex");
    await pressControl("Unarchive");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([{ itemIds: [archivedAlex.id] }]);
    expect(await getListItems(getAppDatabase(services))).toMatchObject([{ archived: false }]);
  });
});

describe("with 200 items in a list", () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildItem("pose", `Pose ${index + 1}`, { id: `pose-${index + 1}` }),
  );

  test("mounts only the rows near the viewport", async () => {
    await renderApp({ diary: { items }, url: "/record/new" });
    await pressControl("Poses, Add");
    expect(screen.getAllByRole("checkbox", { name: /^Pose/ }).length).toBeLessThan(40);
  });

  test("finds and saves the last one", async () => {
    const services = await renderApp({ diary: { items }, url: "/record/new" });
    await pressControl("Poses, Add");
    await typeText("Search", "200");
    await pressControl("Pose 200", "checkbox");
    await pressControl("Done");
    await pressControl("Save");
    expect(await getStoredRecords(services)).toMatchObject([{ itemIds: ["pose-200"] }]);
  });
});
