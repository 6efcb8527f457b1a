import { useEffect, useEffectEvent } from "react";

import type { LifecycleState } from "../services/appLifecycle";
import { useServices } from "./useServices";

/** Calls the latest `listener` on every lifecycle change while the component is mounted. */
export function useLifecycleListener(listener: (state: LifecycleState) => void): void {
  const { appLifecycle } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribeToState((state) => handleChange(state)), [appLifecycle]);
}
