import type { UseQueryResult } from "@tanstack/react-query";

import { countRecordsCreatedAfter } from "../../../db/repositories/transfer";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";

/** Counts the records created after the instant `createdAfter`, or all of them for `null`. */
export function useRecordCount(createdAfter: string | null): UseQueryResult<number> {
  return useDiaryQuery(["recordsCreatedAfter", createdAfter], (database) =>
    countRecordsCreatedAfter(database, createdAfter),
  );
}
