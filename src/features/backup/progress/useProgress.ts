import { useState } from "react";

import type { ProgressListener } from "./progress";

const STEP_COUNT = 50;

/** Holds the share of a task in coarse steps, so that a long task does not render per batch. */
export function useProgress(): [share: number, onProgress: ProgressListener] {
  const [share, setShare] = useState(0);
  return [share, (exactShare) => setShare(Math.floor(exactShare * STEP_COUNT) / STEP_COUNT)];
}
