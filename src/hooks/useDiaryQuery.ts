import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Database } from "../db/database";
import { useSession } from "./useSession";

/** Caches a repository read under `queryKey` until the next `useDiaryMutation` succeeds. */
export function useDiaryQuery<Result>(
  queryKey: QueryKey,
  readResult: (database: Database) => Promise<Result>,
  options?: Omit<UseQueryOptions<Result>, "queryKey" | "queryFn">,
): UseQueryResult<Result> {
  const { database } = useSession();
  return useQuery({ ...options, queryKey, queryFn: () => readResult(database) });
}
