/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;

const BATCH_SIZE = 500;

/** Returns the listener of a step that spans `from` to `to` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  from: number,
  to: number,
): ProgressListener {
  return (completedFraction) => onProgress(from + completedFraction * (to - from));
}

/** Calls `visitValue` for each value, and yields to the event loop between batches. */
export async function visitInBatches<Value>(
  values: readonly Value[],
  onProgress: ProgressListener,
  visitValue: (value: Value, index: number) => void,
): Promise<void> {
  for (let index = 0; index < values.length; index += 1) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress(index / values.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    visitValue(values[index] as Value, index);
  }
  onProgress(1);
}
