import type { Health, HealthPermission, HealthSamples } from "../../src/services/health";
import type { PreviewParameters } from "../previewParameters";
import { waitForDelay } from "./delay";

/** `undisclosed` is a denial on iOS: an unknown permission and no samples. */
export type HealthMode = PreviewParameters["health"];

export const SLOW_READ_DELAY_MS = 30_000;

const PERMISSIONS: Partial<Record<HealthMode, HealthPermission>> = {
  denied: "denied",
  unavailable: "unavailable",
  undisclosed: "unknown",
};

const WATCH_SAMPLES = { heartRates: [78, 96, 104, 138], activeEnergies: [60.5, 81.5] };
const SAMPLES: Partial<Record<HealthMode, HealthSamples>> = {
  samples: WATCH_SAMPLES,
  slow: WATCH_SAMPLES,
  partial: { ...WATCH_SAMPLES, heartRates: [] },
  outOfRange: { ...WATCH_SAMPLES, heartRates: [78, 96, 104, 254] },
};

export function createFakeHealth(mode: HealthMode): Health {
  const permission = PERMISSIONS[mode] ?? "granted";
  let hasRequested = mode === "unavailable";
  return {
    getPermission: async () => (hasRequested ? permission : "notRequested"),
    async requestRead() {
      hasRequested = true;
      return permission;
    },
    async readSamples() {
      if (mode === "failed") throw new Error(`Health mode is ${mode}`);
      if (mode === "slow") await waitForDelay(SLOW_READ_DELAY_MS);
      return SAMPLES[mode] ?? { heartRates: [], activeEnergies: [] };
    },
    openPermissionSettings: () => Promise.resolve(),
  };
}
