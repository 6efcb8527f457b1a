import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Database } from "../db/database";
import { useExclusiveTask } from "./useExclusiveTask";
import { useSession } from "./useSession";

/**
 * Runs a repository write and invalidates every query. Show its `error` with `WriteError`.
 * `mutate` ignores a call while the previous one is running, so a double tap writes once.
 */
export function useDiaryMutation<Input = void, Result = void>(
  writeChange: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database, queryClient } = useSession();
  const runExclusively = useExclusiveTask();
  const mutation = useMutation({
    mutationFn: (input: Input) => writeChange(database, input),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
  return {
    ...mutation,
    // As with the library's `mutate`, a failure is reported through `error`.
    mutate: (...parameters) =>
      void runExclusively(() => mutation.mutateAsync(...parameters)).catch(() => undefined),
  };
}
