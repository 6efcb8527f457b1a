import fc from "fast-check";

import { createSampleDiary } from "../../../dev/sample/sampleDiary";
import type { SqlReader } from "../../../src/db/database";
import {
  countHistoryRecords,
  getHistoryPage,
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
} from "../../../src/db/repositories/history";
import { updateListItem } from "../../../src/db/repositories/listItems";
import type { Diary } from "../../../src/domain/diary";
import type { HistoryCriteria } from "../../../src/domain/historyFilter";
import { type DiaryRecord, PROTECTION_METHODS, RATINGS } from "../../../src/domain/record";
import { toSearchTerm } from "../../../src/domain/search";
import type { SqlValue } from "../../../src/services/databaseStorage";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";
import { setTimeZone } from "../../support/timeZone";

async function readAllIds(reader: SqlReader, criteria: HistoryCriteria): Promise<string[]> {
  const recordIds: string[] = [];
  let cursor: HistoryCursor | undefined;
  do {
    const page = await getHistoryPage(reader, criteria, cursor);
    recordIds.push(...page.map(({ id }) => id));
    cursor = page[HISTORY_PAGE_SIZE - 1];
  } while (cursor);
  return recordIds;
}

/** Returns those of `notes` that a search for `typedText` finds, in the given order. */
async function searchNotes(notes: string[], typedText: string): Promise<string[]> {
  const records = notes.map((text, index) =>
    buildRecord({ notes: text, startAt: `2027-01-${20 - index}T12:00` }),
  );
  const database = await openTestDatabase({ records });
  const page = await getHistoryPage(database, { searchTerm: toSearchTerm(typedText) });
  return page.map((record) => record.notes);
}

describe("search", () => {
  const notes = ["100% worth it", "snake_case", "我爱你", "a\\b", "it's plain", ""];

  test.each([
    ["%", "100% worth it"],
    ["_", "snake_case"],
    ["爱", "我爱你"],
    ["\\", "a\\b"],
    ["'", "it's plain"],
  ])("finds only the notes that contain %s", async (typedText, expectedNotes) => {
    expect(await searchNotes(notes, typedText)).toEqual([expectedNotes]);
  });

  test.each([
    ["CAFE", "At the café"],
    ["strasse", "Die Straße"],
    ["НОЧЬ", "Тихая ночь"],
    ["ΟΔΟΣ", "η οδός"],
    ["ホテル", "ﾎﾃﾙで"],
  ])("finds %s in %s", async (typedText, text) => {
    expect(await searchNotes([text, "other"], typedText)).toEqual([text]);
  });

  test("finds the records of both Émile and Emile for emile", async () => {
    const items = ["Émile", "Emile", "Sam"].map((name) => buildItem("partner", name));
    const records = items.map(({ id, name }) => buildRecord({ id: name, itemIds: [id] }));
    const database = await openTestDatabase({ items, records });
    expect(await readAllIds(database, { searchTerm: "emile" })).toEqual(["Émile", "Emile"]);
  });

  test("finds a renamed item by its new name only", async () => {
    const partner = buildItem("partner", "Alex");
    const database = await openTestDatabase({
      items: [partner],
      records: [buildRecord({ itemIds: [partner.id] })],
    });
    await updateListItem(database, { ...partner, name: "Zoë" });
    expect(await countHistoryRecords(database, { searchTerm: "zoe" })).toBe(1);
    expect(await countHistoryRecords(database, { searchTerm: "alex" })).toBe(0);
  });

  test("fills a page when each record matches through several tags", async () => {
    const items = ["Pose 1", "Pose 2", "Pose 3"].map((name) => buildItem("pose", name));
    const itemIds = items.map(({ id }) => id);
    const records = Array.from({ length: 30 }, () => buildRecord({ itemIds }));
    const database = await openTestDatabase({ items, records });
    expect(await getHistoryPage(database, { searchTerm: "pose" })).toHaveLength(20);
  });
});

describe("filters", () => {
  test("pages through records that start at the same instant without a gap or a repeat", async () => {
    const recordIds = Array.from({ length: 45 }, (_, index) => `record-${99 - index}`);
    const database = await openTestDatabase({
      records: recordIds.map((id) => buildRecord({ id })),
    });
    expect(await readAllIds(database, {})).toEqual(recordIds);
  });

  test("bounds a period by local midnights", async () => {
    setTimeZone("America/Chicago");
    const starts = ["2027-01-11T00:00", "2027-01-10T23:59", "2027-01-04T00:00", "2027-01-03T23:59"];
    const records = starts.map((startAt) => buildRecord({ id: startAt, startAt }));
    const database = await openTestDatabase({ records });
    const period = { firstDay: "2027-01-04", lastDay: "2027-01-10" };
    expect(await readAllIds(database, { period })).toEqual([
      "2027-01-10T23:59",
      "2027-01-04T00:00",
    ]);
  });

  test("matches nothing for an unknown item", async () => {
    const database = await openTestDatabase({ records: [buildRecord()] });
    expect(await readAllIds(database, { itemIds: ["unknown"] })).toEqual([]);
  });
});

function isReferenceMatch(
  { items }: Diary,
  record: DiaryRecord,
  criteria: HistoryCriteria,
): boolean {
  const { itemIds = [], protection, rating, hasNoPartner, period, searchTerm = "" } = criteria;
  const recordItems = items.filter(
    ({ id }) => id === record.locationId || record.itemIds.includes(id),
  );
  const texts = [record.notes, ...recordItems.map(({ name }) => name)];
  const day = new Date(record.startAt).toLocaleDateString("sv");
  return (
    itemIds.every((itemId) => recordItems.some(({ id }) => id === itemId)) &&
    (!protection || record.protection === protection) &&
    (!rating || record.rating === rating) &&
    (!hasNoPartner || recordItems.every(({ kind }) => kind !== "partner")) &&
    (!period || (day >= period.firstDay && day <= period.lastDay)) &&
    texts.some((text) => text.toLowerCase().replaceAll("é", "e").includes(searchTerm))
  );
}

test("pages and counts equal a plain filter for any criteria", async () => {
  const diary = createSampleDiary({ recordCount: 400, dayCount: 300, now: new Date(2027, 0, 23) });
  const database = await openTestDatabase(diary);
  const criteriaArbitrary = fc.record(
    {
      itemIds: fc.subarray(
        diary.items.map(({ id }) => id),
        { maxLength: 2 },
      ),
      protection: fc.constantFrom(undefined, undefined, undefined, ...PROTECTION_METHODS),
      rating: fc.constantFrom(undefined, undefined, undefined, ...RATINGS),
      hasNoPartner: fc.constantFrom(false, false, true),
      period: fc.constant({ firstDay: "2026-06-01", lastDay: "2026-10-25" }),
      searchTerm: fc.constantFrom("", "e", "s", "in", "emile", "cafe", "room", "zebra"),
    },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(criteriaArbitrary, async (criteria) => {
      const expectedIds = diary.records
        .filter((record) => isReferenceMatch(diary, record, criteria))
        .map(({ startAt, id }) => `${startAt}${id}`)
        .sort()
        .reverse()
        .map((key) => key.slice(24));
      expect(await readAllIds(database, criteria)).toEqual(expectedIds);
      expect(await countHistoryRecords(database, criteria)).toBe(expectedIds.length);
    }),
    { seed: 3, numRuns: 300 },
  );
});

describe("query plans", () => {
  const commonPartner = buildItem("partner", "Alex");
  const rarePartner = buildItem("partner", "Sam");
  const place = buildItem("place", "Sofa");
  const records = [commonPartner, commonPartner, commonPartner, rarePartner].map(({ id }, index) =>
    buildRecord({ itemIds: [id], locationId: index % 2 === 1 ? place.id : null }),
  );

  /** Returns the plan of the last statement that reading a later page runs. */
  async function explainPage(criteria: HistoryCriteria): Promise<string> {
    const database = await openTestDatabase({
      items: [commonPartner, rarePartner, place],
      records,
    });
    let planRows: { detail: string }[] = [];
    const reader: SqlReader = {
      ...database,
      async getAll<Row>(sql: string, parameters?: SqlValue[]) {
        planRows = await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        return database.getAll<Row>(sql, parameters);
      },
    };
    await getHistoryPage(reader, criteria, buildRecord());
    return planRows.map(({ detail }) => detail).join("\n");
  }

  test("a page seeks to its cursor", async () => {
    expect(await explainPage({})).toContain("COVERING INDEX record_by_start ((start_at,id)<(?,?))");
  });

  test("a filtered page needs no sort", async () => {
    expect(await explainPage({ itemIds: [rarePartner.id], rating: 5 })).not.toContain(
      "B-TREE FOR ORDER BY",
    );
  });

  test("a rare partner's index leads a filter with a more common place", async () => {
    expect(await explainPage({ itemIds: [place.id, rarePartner.id] })).toContain(
      "COVERING INDEX record_tag_by_item (item_id=? AND (start_at,record_id)<(?,?))",
    );
  });

  test("a rare place's index leads a filter with a more common partner", async () => {
    expect(await explainPage({ itemIds: [commonPartner.id, place.id] })).toContain(
      "COVERING INDEX record_by_location (location_id=? AND (start_at,id)<(?,?))",
    );
  });

  test.each(["record_notes_by_start", "record_by_location", "record_tag_by_item"])(
    "a search reads the covering index %s",
    async (indexName) => {
      expect(await explainPage({ searchTerm: "s" })).toContain(`COVERING INDEX ${indexName} (`);
    },
  );
});
