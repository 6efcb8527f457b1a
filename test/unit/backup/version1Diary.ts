import type { Diary } from "../../../src/domain/diary";
import type { ListItem } from "../../../src/domain/listItem";

export const VERSION_1_PASSWORD = "crème brûlée's";
export const VERSION_1_DATABASE_KEY = "0123456789abcdef".repeat(4);

const ITEM_DEFAULTS = { color: "#cd677d", emoji: null, archived: false, sortOrder: 0 };

const ITEMS: ListItem[] = [
  { ...ITEM_DEFAULTS, id: "item-1", kind: "partner", name: "Zoë", emoji: "🌙" },
  { ...ITEM_DEFAULTS, id: "item-2", kind: "partner", name: "Sam", archived: true, sortOrder: 3 },
  { ...ITEM_DEFAULTS, id: "item-3", kind: "place", name: "Bedroom", color: "#009fac" },
  { ...ITEM_DEFAULTS, id: "item-4", kind: "clothing", name: "Robe", color: "#9978cf" },
  { ...ITEM_DEFAULTS, id: "item-5", kind: "prop", name: "Candles", color: "#b08505" },
  { ...ITEM_DEFAULTS, id: "item-6", kind: "pose", name: "Spooning", color: "#3ca368" },
];

/** What each file in `test/fixtures/version1` holds. Those files are never generated again. */
export const VERSION_1_DIARY: Diary = {
  items: ITEMS,
  fields: [
    { id: "field-1", label: "Date night", type: "bool", sortOrder: 0 },
    { id: "field-2", label: "Hours of sleep", type: "number", sortOrder: 1 },
    { id: "field-3", label: "Who initiated", type: "text", sortOrder: 2 },
  ],
  records: [
    {
      id: "5d0e7c1a-93b4-4f0e-8a61-2c7f4b9d3e10",
      startAt: "2025-03-04T20:30:15.250Z",
      timeZone: "Europe/Berlin",
      durationMin: 30,
      locationId: "item-3",
      protection: "condom",
      rating: 4,
      notes: 'She said "stay" 🌙\n夜はゆっくり',
      calories: 120,
      hrAvg: 96,
      hrMax: 131,
      healthSource: "health",
      itemIds: ["item-1", "item-2", "item-4", "item-5", "item-6"],
      customValues: { "field-1": "true", "field-2": "7.5", "field-3": "Both" },
      createdAt: "2025-03-04T21:05:00.000Z",
      updatedAt: "2025-03-06T08:00:00.000Z",
    },
    {
      id: "b82f6a40-17cd-4e55-9d03-6e1a8c5f7b29",
      startAt: "2025-07-20T12:00:00.000Z",
      timeZone: "America/Los_Angeles",
      durationMin: 1440,
      locationId: null,
      protection: "none",
      rating: null,
      notes: "",
      calories: null,
      hrAvg: null,
      hrMax: null,
      healthSource: null,
      itemIds: [],
      customValues: {},
      createdAt: "2025-07-21T12:00:00.000Z",
      updatedAt: "2025-07-21T12:00:00.000Z",
    },
  ],
};
