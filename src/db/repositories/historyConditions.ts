import { getDayRange } from "../../domain/dates";
import type { HistoryCriteria } from "../../domain/historyFilter";
import type { ItemLabel } from "../../domain/listItem";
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
  /** How many rows of one record can meet the condition, if more than one. */
  maxRowsPerRecord?: number;
}

/** A `FROM ... WHERE ...` clause over the columns `start_at` and `id`. */
export interface HistoryScan extends SqlFragment {
  maxRowsPerRecord: number;
}

const RECORD_ID_COLUMNS = { record: "id", record_tag: "record_id" };

const EVERY_RECORD: TableCondition = { table: "record", sql: "true", parameters: [] };
const NO_RECORD: TableCondition = { table: "record", sql: "false", parameters: [] };

function toLikePattern(searchTerm: string): string {
  return `%${searchTerm.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Counting stops here, because the counts only decide which item's index is the shortest. */
const MAX_COUNTED_ROWS = 5000;

async function getItemsRarestFirst(
  reader: SqlReader,
  itemIds: string[],
): Promise<Pick<ItemLabel, "id" | "kind">[]> {
  if (itemIds.length === 0) return [];
  return reader.getAll(
    `SELECT id, kind FROM list_item
     WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY (
       SELECT count(*) FROM (
         SELECT 1 FROM record WHERE location_id = list_item.id
         UNION ALL SELECT 1 FROM record_tag WHERE item_id = list_item.id
         LIMIT ${MAX_COUNTED_ROWS}))`,
    [JSON.stringify(itemIds)],
  );
}

/** Returns the conditions that must all hold. The rarest item comes first, to lead the scan. */
async function getFilterConditions(
  reader: SqlReader,
  { itemIds = [], protection, hasNoPartner }: HistoryCriteria,
): Promise<TableCondition[]> {
  const items = await getItemsRarestFirst(reader, itemIds);
  if (itemIds.some((itemId) => !items.some(({ id }) => id === itemId))) return [NO_RECORD];

  const conditions = items.map(({ id, kind }): TableCondition =>
    kind === "place"
      ? { table: "record", sql: "location_id = ?", parameters: [id] }
      : { table: "record_tag", sql: "item_id = ?", parameters: [id] },
  );
  if (protection) {
    conditions.push({ table: "record", sql: "protection = ?", parameters: [protection] });
  }
  if (hasNoPartner) conditions.push({ table: "record", sql: "NOT has_partner", parameters: [] });
  return conditions;
}

/** Returns the conditions of which one must hold: on the notes, the place or a tag. */
async function getSearchConditions(
  reader: SqlReader,
  searchTerm: string,
): Promise<TableCondition[]> {
  const pattern = toLikePattern(searchTerm);
  const items = await reader.getAll<Pick<ItemLabel, "id" | "kind">>(
    "SELECT id, kind FROM list_item WHERE name_folded LIKE ? ESCAPE '\\'",
    [pattern],
  );
  const placeIds = items.filter(({ kind }) => kind === "place").map(({ id }) => id);
  const tagIds = items.filter(({ kind }) => kind !== "place").map(({ id }) => id);

  const conditions: TableCondition[] = [
    {
      table: "record",
      // The inequality lets SQLite use the partial index on notes.
      sql: "notes_folded <> '' AND notes_folded LIKE ? ESCAPE '\\'",
      parameters: [pattern],
    },
  ];
  if (placeIds.length > 0) {
    conditions.push({
      table: "record",
      sql: "location_id IN (SELECT value FROM json_each(?))",
      parameters: [JSON.stringify(placeIds)],
    });
  }
  if (tagIds.length > 0) {
    conditions.push({
      table: "record_tag",
      sql: "item_id IN (SELECT value FROM json_each(?))",
      parameters: [JSON.stringify(tagIds)],
      maxRowsPerRecord: tagIds.length,
    });
  }
  return conditions;
}

/** Returns the conditions on the columns that both tables have. */
function getEntryConditions({ rating, period }: HistoryCriteria): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (rating) conditions.push({ sql: "rating = ?", parameters: [rating] });
  if (period) {
    const { from, to } = getDayRange(period.firstDay, period.lastDay);
    conditions.push({ sql: "start_at >= ? AND start_at < ?", parameters: [from, to] });
  }
  return conditions;
}

function toExistsCondition({ table, sql, parameters }: TableCondition): SqlFragment {
  return {
    sql: `EXISTS (SELECT 1 FROM ${table} WHERE ${RECORD_ID_COLUMNS[table]} = entry.id AND ${sql})`,
    parameters,
  };
}

/** Scans the index of the first of `tableConditions` and checks each row against the others. */
function buildScan(tableConditions: TableCondition[], entryConditions: SqlFragment[]): HistoryScan {
  const [drivingCondition = EVERY_RECORD, ...otherConditions] = tableConditions;
  const source = {
    sql: `FROM (
      SELECT start_at, ${RECORD_ID_COLUMNS[drivingCondition.table]} AS id, rating
      FROM ${drivingCondition.table} WHERE ${drivingCondition.sql}
    ) AS entry WHERE true`,
    parameters: drivingCondition.parameters,
  };
  const checks = [...entryConditions, ...otherConditions.map(toExistsCondition)];
  return {
    ...joinFragments([source, ...checks], " AND "),
    maxRowsPerRecord: drivingCondition.maxRowsPerRecord ?? 1,
  };
}

/** Returns scans whose union is the set of records that meet `criteria`. */
export async function buildHistoryScans(
  reader: SqlReader,
  criteria: HistoryCriteria,
): Promise<HistoryScan[]> {
  const filterConditions = await getFilterConditions(reader, criteria);
  const entryConditions = getEntryConditions(criteria);
  if (!criteria.searchTerm) return [buildScan(filterConditions, entryConditions)];
  const searchConditions = await getSearchConditions(reader, criteria.searchTerm);
  return searchConditions.map((searchCondition) =>
    buildScan([searchCondition, ...filterConditions], entryConditions),
  );
}
