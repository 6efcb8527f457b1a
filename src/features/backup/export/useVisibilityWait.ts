import { useEffect, useState } from "react";

import { useIsConcealed } from "../../../hooks/useIsConcealed";
import { useLifecycleListener } from "../../../hooks/useLifecycleListener";
import { useServices } from "../../../hooks/useServices";

/** The returned function resolves once the app is in the foreground and unlocked. */
export function useVisibilityWait(): () => Promise<void> {
  const { appLifecycle } = useServices();
  const isConcealed = useIsConcealed();
  const [lifecycle, setLifecycle] = useState(() => appLifecycle.getState());
  const [waiter, setWaiter] = useState<{ resolve: () => void } | null>(null);
  useLifecycleListener(setLifecycle);
  useEffect(() => {
    if (lifecycle === "active" && !isConcealed) waiter?.resolve();
  }, [waiter, lifecycle, isConcealed]);
  return () => new Promise((resolve) => setWaiter({ resolve }));
}
