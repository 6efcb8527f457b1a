import type { Database } from "../../../src/db/database";
import { openTestDatabase } from "../../support/testDatabase";
import { importFile } from "../../support/transfer";

function createCsv(titles: string[]): string {
  const values = titles.map(() => "1");
  return `Date,Duration,Protection,${titles.join()}\n2025-03-04 21:30,30,none,${values.join()}\n`;
}

function openWithTextField(label: string): Promise<Database> {
  return openTestDatabase({ fields: [{ id: "field-1", label, type: "text", sortOrder: 0 }] });
}

describe.each([
  ["Mood", ["Mood [number]"], ["Mood (2)"]],
  ["Mood", ["mood [number]", "Mood [bool]"], ["mood (2)", "Mood (3)"]],
  ["Mood", ["Mood [number]", "Mood (2) [number]"], ["Mood (3)", "Mood (2)"]],
  ["Mood", ["Sleep [number]", "Sleep [bool]"], ["Sleep", "Sleep (2)"]],
  ["a".repeat(40), [`${"a".repeat(40)} [number]`], [`${"a".repeat(36)} (2)`]],
])("beside the text field %j, the columns %j", (storedLabel, titles, expectedLabels) => {
  test("become fields with distinct labels", async () => {
    const { additions } = await importFile(await openWithTextField(storedLabel), createCsv(titles));
    expect(additions.fields.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test("add nothing in a second import", async () => {
    const database = await openWithTextField(storedLabel);
    await importFile(database, createCsv(titles));
    expect(await importFile(database, createCsv(titles))).toMatchObject({
      additions: { fields: [], records: [] },
      differingCount: 0,
    });
  });
});
