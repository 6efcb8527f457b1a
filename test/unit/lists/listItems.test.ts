import {
  addListItem,
  deleteListItem,
  getListItems,
  updateListItem,
} from "../../../src/db/repositories/listItems";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";

test("counts the records of tags and places, most used first", async () => {
  const [pose, place] = [buildItem("pose", "Seated"), buildItem("place", "Sofa")];
  const database = await openTestDatabase({
    items: [buildItem("prop", "Music"), pose, place],
    records: [
      buildRecord({ itemIds: [pose.id], locationId: place.id }),
      buildRecord({ locationId: place.id }),
    ],
  });
  expect(await getListItems(database)).toMatchObject([
    { name: "Sofa", recordCount: 2 },
    { name: "Seated", recordCount: 1 },
    { name: "Music", recordCount: 0 },
  ]);
});

test("refuses a second item whose name differs only in case", async () => {
  const database = await openTestDatabase({ items: [buildItem("partner", "Émile")] });
  await expect(
    addListItem(database, { id: "new", kind: "partner", name: "émile" }),
  ).rejects.toMatchObject({
    code: "SQLITE_CONSTRAINT_UNIQUE",
  });
});

test("allows one name in two lists", async () => {
  const database = await openTestDatabase({ items: [buildItem("place", "Paris")] });
  await addListItem(database, { id: "new", kind: "partner", name: "Paris" });
  expect(await getListItems(database)).toHaveLength(2);
});

test("frees the old name on a rename", async () => {
  const partner = buildItem("partner", "Alex");
  const database = await openTestDatabase({ items: [partner] });
  await updateListItem(database, { ...partner, name: "Sam" });
  await addListItem(database, { id: "new", kind: "partner", name: "Alex" });
  expect(await getListItems(database)).toMatchObject([{ name: "Sam" }, { name: "Alex" }]);
});

test.each(["partner", "place"] as const)(
  "refuses to delete a %s that a record uses",
  async (kind) => {
    const item = buildItem(kind, "Paris");
    const record = buildRecord(kind === "place" ? { locationId: item.id } : { itemIds: [item.id] });
    const database = await openTestDatabase({ items: [item], records: [record] });
    await expect(deleteListItem(database, item.id)).rejects.toMatchObject({
      code: "SQLITE_CONSTRAINT_FOREIGNKEY",
    });
  },
);
