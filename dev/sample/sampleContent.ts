import type { CustomField } from "../../src/domain/customField";
import type { ListKind } from "../../src/domain/listItem";

/** Names and emoji per list, most used first. */
export const SAMPLE_ITEMS: Record<ListKind, [name: string, emoji?: string][]> = {
  partner: [["Alex", "🌙"], ["Sam"], ["Émile", "🌿"]],
  place: [
    ["Bedroom", "🛏️"],
    ["Shower", "🚿"],
    ["Sofa", "🛋️"],
    ["Hotel", "🏨"],
    ["Tent", "⛺"],
    ["Kitchen"],
    ["Old apartment", "🏠"],
  ],
  clothing: [["Silk robe"], ["Pajamas"], ["Lingerie"], ["White shirt"]],
  prop: [["Candles", "🕯️"], ["Massage oil"], ["Music", "🎶"], ["Blindfold"]],
  pose: [
    ["Spooning"],
    ["Face to face"],
    ["On top"],
    ["From behind"],
    ["Standing"],
    ["Seated"],
    ["Side by side"],
  ],
};

export const ARCHIVED_SAMPLE_ITEM = "Old apartment";

export const SAMPLE_FIELDS: CustomField[] = [
  { id: "field-date-night", label: "Date night", type: "bool", sortOrder: 0 },
  { id: "field-initiator", label: "Who initiated", type: "text", sortOrder: 1 },
  { id: "field-sleep", label: "Hours of sleep", type: "number", sortOrder: 2 },
];

export const SAMPLE_NOTES = [
  "Came home from the concert and neither of us wanted the night to end.",
  "Rain all morning. Nowhere to be.",
  "First night back from the mountains.",
  "Talked for an hour afterwards, about nothing much.",
  "Both tired, both glad anyway.",
  "Dinner went cold. Worth it.",
  "Slow and quiet, windows open.",
  "Breakfast at the café on the corner after.",
  "Laughed so much that we had to stop twice.",
  "Made up after a long week of passing each other in the hallway.",
  "Anniversary. Same song as the first time.",
  "A little distracted by work, and said so. It helped.",
];
