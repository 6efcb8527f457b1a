import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Database } from "../db/database";
import { useSession } from "./useSession";

/** Runs a repository write and invalidates every query. Show its `error` with `WriteError`. */
export function useDiaryMutation<Input = void, Result = void>(
  writeChange: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database, queryClient } = useSession();
  return useMutation({
    mutationFn: (input: Input) => writeChange(database, input),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
