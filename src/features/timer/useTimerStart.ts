import type { UseQueryResult } from "@tanstack/react-query";

import { getTimerStart } from "../../db/repositories/timer";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";

export function useTimerStart(): UseQueryResult<string | null> {
  return useDiaryQuery(["timerStart"], getTimerStart);
}
