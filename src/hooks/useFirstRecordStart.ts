import type { UseQueryResult } from "@tanstack/react-query";

import { getFirstRecordStart } from "../db/repositories/records";
import { useDiaryQuery } from "./useDiaryQuery";

/** The query's data is `null` for an empty diary. */
export function useFirstRecordStart(): UseQueryResult<string | null> {
  return useDiaryQuery(["firstRecordStart"], getFirstRecordStart);
}
