import fc from "fast-check";

import { CUSTOM_FIELD_TYPES, type CustomField } from "../../../src/domain/customField";
import type { Diary } from "../../../src/domain/diary";
import { LIST_ITEM_COLORS, LIST_KINDS, type ListItem } from "../../../src/domain/listItem";
import { type DiaryRecord, PROTECTION_METHODS, RATINGS } from "../../../src/domain/record";
import { getNameKey, normalizeName } from "../../../src/domain/text";

/** Characters that mean something to CSV, JSON, SQL or a spreadsheet, among ordinary ones. */
const characterArbitrary = fc.oneof(
  fc.constantFrom(...Array.from("aZé夜🌙 1\n\t\"',;|、\\=+-@%[]")),
  fc.constantFrom("n/a", "notes", " [text]", "2025-03-04", '", "'),
);

const textArbitrary = fc
  .string({ unit: characterArbitrary, maxLength: 4 })
  .map((text) => text.trim());
const nameArbitrary = textArbitrary.map(normalizeName).filter(Boolean);

const instantArbitrary = fc
  .date({ min: new Date("1975-01-01"), max: new Date("2027-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

const itemsArbitrary: fc.Arbitrary<ListItem[]> = fc
  .uniqueArray(
    fc.record({
      kind: fc.constantFrom(...LIST_KINDS),
      name: nameArbitrary,
      color: fc.constantFrom(...LIST_ITEM_COLORS),
      emoji: fc.constantFrom(null, "🌙", "👩‍🔬"),
      archived: fc.boolean(),
    }),
    { selector: ({ kind, name }) => `${kind}:${getNameKey(name)}`, maxLength: 15, size: "max" },
  )
  .map((items) =>
    LIST_KINDS.flatMap((kind) => items.filter((item) => item.kind === kind)).map((item, index) => ({
      ...item,
      id: `item-${index}`,
      sortOrder: index * 2,
    })),
  );

const fieldsArbitrary: fc.Arbitrary<CustomField[]> = fc
  .uniqueArray(fc.record({ label: nameArbitrary, type: fc.constantFrom(...CUSTOM_FIELD_TYPES) }), {
    selector: ({ label }) => getNameKey(label),
    maxLength: 4,
  })
  .map((fields) =>
    fields.map((field, index) => ({ ...field, id: `field-${index}`, sortOrder: index })),
  );

const CUSTOM_VALUE_ARBITRARIES = {
  text: textArbitrary.filter(Boolean),
  number: fc.constantFrom("0", "-5", "7.5", "1.200", "-0.25", "123456789012345"),
  bool: fc.constantFrom("true", "false"),
};

function createRecordArbitrary(
  items: ListItem[],
  fields: CustomField[],
): fc.Arbitrary<DiaryRecord> {
  const placeIds = items.filter(({ kind }) => kind === "place").map(({ id }) => id);
  const tagIds = items.filter(({ kind }) => kind !== "place").map(({ id }) => id);
  const entryArbitraries = fields.map(({ id, type }) =>
    CUSTOM_VALUE_ARBITRARIES[type].map((value) => [id, value] as const),
  );
  return fc.record({
    id: fc.uuid(),
    // The constant makes records with equal starts and durations likely.
    startAt: fc.oneof(instantArbitrary, fc.constant("2025-10-26T00:30:00.000Z")),
    timeZone: fc.constantFrom("Europe/Berlin", "Etc/GMT+5", "America/Port-au-Prince"),
    durationMin: fc.oneof(fc.integer({ min: 1, max: 1440 }), fc.constant(30)),
    locationId: fc.constantFrom(null, ...placeIds),
    protection: fc.constantFrom(...PROTECTION_METHODS),
    rating: fc.constantFrom(null, ...RATINGS),
    notes: textArbitrary,
    calories: fc.option(fc.integer({ min: 0, max: 5000 })),
    hrAvg: fc.option(fc.integer({ min: 30, max: 120 })),
    hrMax: fc.option(fc.integer({ min: 120, max: 240 })),
    healthSource: fc.constantFrom(null, "manual", "health"),
    itemIds: fc.subarray(tagIds.sort()),
    customValues: fc
      .tuple(...entryArbitraries)
      .chain((entries) => fc.subarray(entries))
      .map((entries) => Object.fromEntries(entries)),
    createdAt: instantArbitrary,
    updatedAt: instantArbitrary,
  });
}

/** Diaries that the editor could have produced, in the order in which they are read back. */
export const diaryArbitrary: fc.Arbitrary<Diary> = fc
  .tuple(itemsArbitrary, fieldsArbitrary)
  .chain(([items, fields]) =>
    fc
      .uniqueArray(createRecordArbitrary(items, fields), { selector: ({ id }) => id, minLength: 1 })
      .map((records) => ({
        items,
        fields,
        records: records.sort((first, second) =>
          first.startAt + first.id < second.startAt + second.id ? -1 : 1,
        ),
      })),
  );
