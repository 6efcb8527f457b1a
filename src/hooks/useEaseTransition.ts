import type { Transition } from "react-native-ease";

import { FADE_DURATION_MS } from "../styles/tokens";
import { useIsReducedMotion } from "./useIsReducedMotion";

/** Returns the standard state-change transition, which is instant under Reduce Motion. */
export function useEaseTransition(): Transition {
  return useIsReducedMotion()
    ? { type: "none" }
    : { type: "timing", duration: FADE_DURATION_MS, easing: "easeOut" };
}
