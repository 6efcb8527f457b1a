import { getDayRange } from "../../domain/dates";
import type { HistoryCriteria } from "../../domain/historyFilter";
import type { SqlValue } from "../../services/databaseStorage";
import type { SqlReader } from "../database";

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function joinFragments(fragments: SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

/** A condition on one table, which has an index that yields its rows in `start_at` order. */
interface TableCondition extends SqlFragment {
  table: "record" | "record_tag";
}

const RECORD_ID_COLUMNS = { record: "id", record_tag: "record_id" };

const EVERY_RECORD: TableCondition = { table: "record", sql: "true", parameters: [] };

const HAS_NO_PARTNER = `NOT EXISTS (
  SELECT 1 FROM record_tag CROSS JOIN list_item ON list_item.id = item_id
  WHERE record_id = entry.id AND kind = 'partner')`;

function toLikePattern(searchTerm: string): string {
  return `%${searchTerm.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Returns the conditions that must all hold, tags first, so that a tag's index leads the scan. */
async function getFilterConditions(
  reader: SqlReader,
  { itemIds = [], protection }: HistoryCriteria,
): Promise<TableCondition[]> {
  const places =
    itemIds.length === 0
      ? []
      : await reader.getAll<{ id: string }>(
          "SELECT id FROM list_item WHERE id IN (SELECT value FROM json_each(?)) AND +kind = 'place'",
          [JSON.stringify(itemIds)],
        );
  const placeIds = places.map(({ id }) => id);
  const conditions: TableCondition[] = [];
  for (const id of itemIds.filter((itemId) => !placeIds.includes(itemId))) {
    conditions.push({ table: "record_tag", sql: "item_id = ?", parameters: [id] });
  }
  for (const id of placeIds) {
    conditions.push({ table: "record", sql: "location_id = ?", parameters: [id] });
  }
  if (protection) {
    conditions.push({ table: "record", sql: "protection = ?", parameters: [protection] });
  }
  return conditions;
}

/** Returns the conditions of which one must hold: on the notes, the place or a tag. */
function getSearchConditions(searchTerm: string): TableCondition[] {
  const parameters = [toLikePattern(searchTerm)];
  const matchingItemIds = "SELECT id FROM list_item WHERE name_folded LIKE ? ESCAPE '\\'";
  return [
    // The inequality lets SQLite use the partial index on notes.
    { table: "record", sql: "notes_folded <> '' AND notes_folded LIKE ? ESCAPE '\\'", parameters },
    { table: "record", sql: `location_id IN (${matchingItemIds})`, parameters },
    { table: "record_tag", sql: `item_id IN (${matchingItemIds})`, parameters },
  ];
}

/** Returns the conditions on the columns that both tables have. */
function getEntryConditions({ rating, period, hasNoPartner }: HistoryCriteria): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (rating) conditions.push({ sql: "rating = ?", parameters: [rating] });
  if (period) {
    const { from, to } = getDayRange(period.firstDay, period.lastDay);
    conditions.push({ sql: "start_at >= ? AND start_at < ?", parameters: [from, to] });
  }
  if (hasNoPartner) conditions.push({ sql: HAS_NO_PARTNER, parameters: [] });
  return conditions;
}

function toExistsCondition({ table, sql, parameters }: TableCondition): SqlFragment {
  return {
    sql: `EXISTS (SELECT 1 FROM ${table} WHERE ${RECORD_ID_COLUMNS[table]} = entry.id AND ${sql})`,
    parameters,
  };
}

/** Scans the index of the first of `tableConditions` and checks each row against the others. */
function buildScan(tableConditions: TableCondition[], entryConditions: SqlFragment[]): SqlFragment {
  const [leader = EVERY_RECORD, ...otherConditions] = tableConditions;
  const source = {
    sql: `FROM (
      SELECT start_at, ${RECORD_ID_COLUMNS[leader.table]} AS id, rating
      FROM ${leader.table} WHERE ${leader.sql}
    ) AS entry WHERE true`,
    parameters: leader.parameters,
  };
  return joinFragments(
    [source, ...entryConditions, ...otherConditions.map(toExistsCondition)],
    " AND ",
  );
}

/**
 * Returns `FROM ... WHERE ...` clauses over the columns `start_at` and `id`. The union of their
 * rows is the set of records that meet `criteria`.
 */
export async function buildHistoryScans(
  reader: SqlReader,
  criteria: HistoryCriteria,
): Promise<SqlFragment[]> {
  const filterConditions = await getFilterConditions(reader, criteria);
  const entryConditions = getEntryConditions(criteria);
  if (!criteria.searchTerm) return [buildScan(filterConditions, entryConditions)];
  return getSearchConditions(criteria.searchTerm).map((searchCondition) =>
    buildScan([searchCondition, ...filterConditions], entryConditions),
  );
}
