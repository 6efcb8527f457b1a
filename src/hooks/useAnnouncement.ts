import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsConcealed } from "./useIsConcealed";

/** Has the screen reader speak `message` when it appears or changes, but not behind the lock. */
export function useAnnouncement(message: string | null | undefined): void {
  const isConcealed = useIsConcealed();
  const lastMessageRef = useRef<typeof message>(null);
  useEffect(() => {
    if (isConcealed || message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isConcealed]);
}
