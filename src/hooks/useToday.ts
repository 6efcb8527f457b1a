import { useEffect, useState } from "react";

import { type DayKey, getDayStart, toDayKey } from "../domain/dates";
import { useLifecycleListener } from "./useLifecycleListener";
import { useServices } from "./useServices";

/** Returns the current day, and renders again at midnight and after time in the background. */
export function useToday(): DayKey {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.getNow());
  const today = toDayKey(checkedAt);

  useLifecycleListener((state) => {
    if (state === "active") setCheckedAt(clock.getNow());
  });

  useEffect(() => {
    const delayMs = getDayStart(toDayKey(checkedAt), 1).getTime() - clock.getNow().getTime();
    const timeoutId = setTimeout(() => setCheckedAt(clock.getNow()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, checkedAt]);

  return today;
}
