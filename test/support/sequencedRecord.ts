import { buildItem, buildRecord } from "./builders";

export const SEQUENCE_LISTS = {
  items: [
    buildItem("partner", "Alex", { id: "item-1" }),
    buildItem("pose", "Spooning", { id: "item-2" }),
  ],
  fields: [{ id: "field", label: "Sequence", type: "number" as const, sortOrder: 0 }],
};

/** Builds a record that `sequence` fully determines, with rows in all three record tables. */
export function buildSequencedRecord(sequence: number) {
  return buildRecord({
    id: `record-${sequence}`,
    startAt: new Date(Date.UTC(2020, 0, 1, 0, sequence)).toISOString(),
    notes: `Note ${sequence} `.repeat(100),
    itemIds: ["item-1", "item-2"],
    customValues: { field: String(sequence) },
  });
}
