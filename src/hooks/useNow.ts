import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return now;
}
