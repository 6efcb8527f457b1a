import {
  type CountedListItem,
  getDefaultItemColor,
  type ItemLabel,
  type ListItem,
} from "../../domain/listItem";
import { foldForSearch, getNameKey } from "../../domain/text";
import type { Database, SqlReader, Transaction } from "../database";

type ListItemRow = Omit<CountedListItem, "archived"> & { archived: number };

const SELECT_ITEMS = `
  SELECT id, kind, name, color, emoji, archived, sort_order AS sortOrder, record_count AS recordCount
  FROM list_item`;

function toListItem(row: ListItemRow): CountedListItem {
  return { ...row, archived: row.archived === 1 };
}

/** Returns the items of every kind, archived ones included, most used first. */
export async function getListItems(reader: SqlReader): Promise<CountedListItem[]> {
  const rows = await reader.getAll<ListItemRow>(
    `${SELECT_ITEMS} ORDER BY recordCount DESC, sort_order`,
  );
  return rows.map(toListItem);
}

/** Returns the items with the given ids in list order. */
export async function getListItemsByIds(
  reader: SqlReader,
  itemIds: string[],
): Promise<CountedListItem[]> {
  const rows = await reader.getAll<ListItemRow>(
    `${SELECT_ITEMS} WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sort_order`,
    [JSON.stringify(itemIds)],
  );
  return rows.map(toListItem);
}

export async function insertListItem(transaction: Transaction, item: ListItem): Promise<void> {
  await transaction.run(
    `INSERT INTO list_item (id, kind, name, name_key, name_folded, color, emoji, archived, sort_order)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.kind,
      item.name,
      getNameKey(item.name),
      foldForSearch(item.name),
      item.color,
      item.emoji,
      Number(item.archived),
      item.sortOrder,
    ],
  );
}

export type NewListItem = Pick<ItemLabel, "id" | "kind" | "name"> &
  Partial<Pick<ItemLabel, "color" | "emoji">>;

/** Appends an item to its list. Without a `color`, it takes the next one of the palette. */
export function addListItem(database: Database, item: NewListItem): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const row = await transaction.getFirst<{ sortOrder: number | null }>(
      "SELECT max(sort_order) + 1 AS sortOrder FROM list_item WHERE kind = ?",
      [item.kind],
    );
    const sortOrder = row?.sortOrder ?? 0;
    const color = item.color ?? getDefaultItemColor(sortOrder);
    const emoji = item.emoji ?? null;
    await insertListItem(transaction, { ...item, color, emoji, archived: false, sortOrder });
  });
}

export async function updateListItem(
  database: Database,
  { id, name, color, emoji, archived }: Omit<ListItem, "kind" | "sortOrder">,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run(
      `UPDATE list_item
       SET name = ?, name_key = ?, name_folded = ?, color = ?, emoji = ?, archived = ?
       WHERE id = ?`,
      [name, getNameKey(name), foldForSearch(name), color, emoji, Number(archived), id],
    ),
  );
}

export async function unarchiveListItem(database: Database, itemId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run("UPDATE list_item SET archived = 0 WHERE id = ?", [itemId]),
  );
}

/** Rejects with a foreign-key error when a record uses the item. */
export async function deleteListItem(database: Database, itemId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run("DELETE FROM list_item WHERE id = ?", [itemId]),
  );
}
