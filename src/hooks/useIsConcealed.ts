import { createContext, use } from "react";

export const ConcealmentContext = createContext(false);

/** Returns whether the calling component is hidden behind the lock screen or a lock prompt. */
export function useIsConcealed(): boolean {
  return use(ConcealmentContext);
}
