import { countCharacters, getNameKey, normalizeName } from "./text";

export const LIST_KINDS = ["partner", "place", "clothing", "prop", "pose"] as const;
export type ListKind = (typeof LIST_KINDS)[number];

/** The kinds that the editor and the detail group under one card. */
export const DETAIL_KINDS = ["pose", "clothing", "prop"] as const;

export const MAX_NAME_LENGTH = 40;

export const LIST_ITEM_COLORS = [
  "#cd677d",
  "#cb713f",
  "#b08505",
  "#3ca368",
  "#009fac",
  "#528ed9",
  "#9978cf",
  "#bf6aa5",
] as const;

/** The part of a list item that a record shows. */
export interface ItemLabel {
  id: string;
  kind: ListKind;
  name: string;
  color: string;
  emoji: string | null;
}

export interface ListItem extends ItemLabel {
  archived: boolean;
  sortOrder: number;
}

export interface CountedListItem extends ListItem {
  recordCount: number;
}

export type NameValidation<Item> =
  | { status: "valid"; name: string }
  | { status: "empty" | "tooLong" }
  | { status: "duplicate"; existingItem: Item };

/** Validates a typed name against `otherItems`, the items that it must differ from. */
export function validateName<Item extends { name: string }>(
  typedName: string,
  otherItems: readonly Item[],
): NameValidation<Item> {
  const name = normalizeName(typedName);
  if (name === "") return { status: "empty" };
  if (countCharacters(name) > MAX_NAME_LENGTH) return { status: "tooLong" };
  const nameKey = getNameKey(name);
  const existingItem = otherItems.find((item) => getNameKey(item.name) === nameKey);
  return existingItem ? { status: "duplicate", existingItem } : { status: "valid", name };
}

/** Returns the default color of the item at `index` in its list. */
export function getDefaultItemColor(index: number): string {
  return LIST_ITEM_COLORS[index % LIST_ITEM_COLORS.length] ?? LIST_ITEM_COLORS[0];
}

/** Returns the name, preceded by the emoji when the item has one. */
export function formatItemName(item: Pick<ItemLabel, "name" | "emoji">): string {
  return item.emoji ? `${item.emoji} ${item.name}` : item.name;
}
