import { useRef } from "react";

/**
 * Returns a function that runs a task unless an earlier one is still running. It reads a ref,
 * because a second tap can arrive before a pending state has rendered.
 */
export function useExclusiveTask(): (task: () => Promise<unknown>) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().finally(() => {
      isRunningRef.current = false;
    });
  };
}
