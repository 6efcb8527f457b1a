import { useEffect, useState } from "react";

import { getRemainingCooldownMs } from "../../../domain/cooldown";
import { useServices } from "../../../hooks/useServices";
import { useLockState } from "../useLockStore";

const REFRESH_INTERVAL_MS = 250;

/** Returns the remaining cooldown in whole seconds, and renders again while it runs. */
export function useCooldownSeconds(): number {
  const { clock } = useServices();
  const attempts = useLockState((state) => state.attempts);
  const [uptimeMs, setUptimeMs] = useState(() => clock.getUptimeMs());
  const remainingMs = getRemainingCooldownMs(attempts, uptimeMs);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setUptimeMs(clock.getUptimeMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, isRunning]);

  return Math.ceil(remainingMs / 1000);
}
