import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { DraftErrors } from "../../../domain/draftValidation";
import { useIsReducedMotion } from "../../../hooks/useIsReducedMotion";

type SectionName = "time" | "notes" | "body" | "customFields";

/** Returns the topmost section that holds one of `errors`. */
function getFirstInvalidSection(errors: DraftErrors): SectionName {
  if (errors.startAt || errors.durationMin) return "time";
  if (errors.notes) return "notes";
  return errors.calories || errors.hrAvg || errors.hrMax ? "body" : "customFields";
}

interface ErrorScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Pass the layout event of a section that is a direct child of the screen. */
  recordLayout: (section: SectionName, event: LayoutChangeEvent) => void;
  scrollToError: (errors: DraftErrors) => void;
}

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<SectionName, number>());
  const isReducedMotion = useIsReducedMotion();

  return {
    scrollRef,
    recordLayout(section, event) {
      offsetsRef.current.set(section, event.nativeEvent.layout.y);
    },
    scrollToError(errors) {
      const y = offsetsRef.current.get(getFirstInvalidSection(errors)) ?? 0;
      scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
    },
  };
}
