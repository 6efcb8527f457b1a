import type { HistoryCriteria } from "../../domain/historyFilter";
import type { RecordSummary } from "../../domain/record";
import type { SqlReader } from "../database";
import {
  buildHistoryScans,
  type HistoryScan,
  joinFragments,
  type SqlFragment,
} from "./historyConditions";
import { RECORD_SUMMARY_COLUMNS, type RecordSummaryRow, toRecordSummary } from "./recordRows";

export const HISTORY_PAGE_SIZE = 20;

/** The sort key of the last record of the previous page. */
export type HistoryCursor = Pick<RecordSummary, "startAt" | "id">;

/**
 * Selects enough rows of `scan` to fill a page once UNION has removed the repeats. DISTINCT would
 * make SQLite read every row of each item's index range instead of stopping at the limit.
 */
function selectPageKeys(scan: HistoryScan, cursor: HistoryCursor | null): SqlFragment {
  return {
    sql: `SELECT * FROM (
      SELECT start_at, id ${scan.sql} ${cursor ? "AND (start_at, id) < (?, ?)" : ""}
      ORDER BY start_at DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE * scan.maxRowsPerRecord})`,
    parameters: cursor ? [...scan.parameters, cursor.startAt, cursor.id] : scan.parameters,
  };
}

/** Returns the matching records after `cursor`, newest first. A short page is the last one. */
export async function getHistoryPage(
  reader: SqlReader,
  criteria: HistoryCriteria,
  cursor: HistoryCursor | null = null,
): Promise<RecordSummary[]> {
  const scans = await buildHistoryScans(reader, criteria);
  const keys = joinFragments(
    scans.map((scan) => selectPageKeys(scan, cursor)),
    " UNION ",
  );
  const rows = await reader.getAll<RecordSummaryRow>(
    `SELECT ${RECORD_SUMMARY_COLUMNS}
     FROM (${keys.sql} ORDER BY start_at DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}) AS page
     CROSS JOIN record ON record.id = page.id
     ORDER BY page.start_at DESC, page.id DESC`,
    keys.parameters,
  );
  return rows.map(toRecordSummary);
}

export async function countHistoryRecords(
  reader: SqlReader,
  criteria: HistoryCriteria,
): Promise<number> {
  const scans = await buildHistoryScans(reader, criteria);
  const ids = joinFragments(
    scans.map(({ sql, parameters }) => ({ sql: `SELECT id ${sql}`, parameters })),
    " UNION ALL ",
  );
  const row = await reader.getFirst<{ recordCount: number }>(
    `SELECT count(${scans.length > 1 ? "DISTINCT id" : "*"}) AS recordCount FROM (${ids.sql})`,
    ids.parameters,
  );
  return row?.recordCount ?? 0;
}
