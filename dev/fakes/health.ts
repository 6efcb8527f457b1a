import type { Health, HealthPermission } from "../../src/services/health";
import type { PreviewParameters } from "../previewParameters";

export type HealthMode = PreviewParameters["health"];

export function createFakeHealth(mode: HealthMode): Health {
  const permission: HealthPermission =
    mode === "denied" || mode === "unavailable" ? mode : "granted";
  let hasRequested = mode === "unavailable";
  return {
    getPermission: async () => (hasRequested ? permission : "notRequested"),
    async requestRead() {
      hasRequested = true;
      return permission;
    },
    readSamples: async () =>
      mode === "samples"
        ? { heartRates: [78, 96, 104, 138], activeEnergies: [60.5, 81.5] }
        : { heartRates: [], activeEnergies: [] },
    openPermissionSettings: () => Promise.resolve(),
  };
}
