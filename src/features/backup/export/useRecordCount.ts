import type { UseQueryResult } from "@tanstack/react-query";

import { countRecordsInsertedAfter } from "../../../db/repositories/transfer";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";

/** Counts the records inserted after the instant `insertedAfter`, or all of them for `null`. */
export function useRecordCount(insertedAfter: string | null): UseQueryResult<number> {
  return useDiaryQuery(["recordsInsertedAfter", insertedAfter], (database) =>
    countRecordsInsertedAfter(database, insertedAfter),
  );
}
