import { useState } from "react";

import { useLifecycleListener } from "../../hooks/useLifecycleListener";
import { useServices } from "../../hooks/useServices";
import type { DeviceLocale } from "../../services/localization";

/** Reads the device locale again on every return to the foreground. */
export function useDeviceLocale(): DeviceLocale {
  const { appLifecycle, localization } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(() => localization.getDeviceLocale());

  useLifecycleListener((state) => {
    if (state !== "active") return;
    const currentLocale = localization.getDeviceLocale();
    // Hermes keeps the old UTC offset in `Date` until the runtime restarts.
    if (currentLocale.timeZone !== deviceLocale.timeZone) void appLifecycle.reloadApp();
    else if (JSON.stringify(currentLocale) !== JSON.stringify(deviceLocale))
      setDeviceLocale(currentLocale);
  });

  return deviceLocale;
}
