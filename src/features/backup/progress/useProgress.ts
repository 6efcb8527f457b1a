import { useState } from "react";

import type { ProgressListener } from "./progress";

const STEP_COUNT = 50;

/** Holds the completed fraction of a task in coarse steps, to avoid a render per batch. */
export function useProgress(): [completedFraction: number, onProgress: ProgressListener] {
  const [completedFraction, setCompletedFraction] = useState(0);
  return [
    completedFraction,
    (exactFraction) => setCompletedFraction(Math.floor(exactFraction * STEP_COUNT) / STEP_COUNT),
  ];
}
