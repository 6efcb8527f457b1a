import fc from "fast-check";

import { getCountedCustomFields } from "../../../src/db/repositories/customFields";
import { getListItems } from "../../../src/db/repositories/listItems";
import { deleteRecord, saveRecord } from "../../../src/db/repositories/records";
import { getStatistics } from "../../../src/db/repositories/statistics";
import { countRecordsInsertedAfter } from "../../../src/db/repositories/transfer";
import type { CustomValues } from "../../../src/domain/customField";
import { getPeriod } from "../../../src/domain/period";
import type { DiaryRecord } from "../../../src/domain/record";
import { buildItem, buildRecord } from "../../support/builders";
import { openTestDatabase } from "../../support/testDatabase";

const items = [
  buildItem("partner", "Alex", { id: "alex" }),
  buildItem("pose", "Spooning", { id: "pose" }),
  buildItem("place", "Hotel", { id: "hotel" }),
  buildItem("place", "Tent", { id: "tent" }),
];

const fields = [{ id: "mood", label: "Mood", type: "text" as const, sortOrder: 0 }];

const operations = fc.array(
  fc.record({
    isDeletion: fc.boolean(),
    id: fc.constantFrom("first", "second", "third"),
    itemIds: fc.subarray(["alex", "pose"]),
    customValues: fc.constantFrom<CustomValues>({}, { mood: "calm" }),
    locationId: fc.constantFrom("hotel", "tent", null),
  }),
  { maxLength: 15 },
);

test("stored counts equal a recount after any saves, edits and deletions", async () => {
  await fc.assert(
    fc.asyncProperty(operations, async (sequence) => {
      const database = await openTestDatabase({ items, fields });
      const recordsById = new Map<string, DiaryRecord>();
      for (const { isDeletion, ...values } of sequence) {
        if (isDeletion) {
          await deleteRecord(database, values.id);
          recordsById.delete(values.id);
        } else {
          await saveRecord(database, buildRecord(values));
          recordsById.set(values.id, buildRecord(values));
        }
      }

      const records = [...recordsById.values()];
      for (const { id, recordCount } of await getListItems(database)) {
        expect(recordCount).toBe(
          records.filter((record) => [...record.itemIds, record.locationId].includes(id)).length,
        );
      }
      expect(await countRecordsInsertedAfter(database, null)).toBe(records.length);
      const [field] = await getCountedCustomFields(database);
      expect(field?.recordCount).toBe(records.filter((record) => record.customValues.mood).length);
      const { noPartnerCount } = await getStatistics(database, getPeriod("year", "2027-01-22", 1));
      expect(noPartnerCount).toBe(
        records.filter((record) => !record.itemIds.includes("alex")).length,
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
