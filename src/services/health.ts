/** iOS never reveals a denied read, so an answered request is `unknown` there. */
export type HealthPermission = "granted" | "denied" | "unknown" | "unavailable";

export type PermissionState = HealthPermission | "notRequested";

export interface HealthSamples {
  /** Beats per minute, one value per sample. */
  heartRates: number[];
  /** Kilocalories, one value per non-overlapping sample. */
  activeEnergies: number[];
}

export interface Health {
  /** Reads the permission state without a prompt. */
  getPermission(): Promise<PermissionState>;
  requestRead(): Promise<HealthPermission>;
  readSamples(from: Date, to: Date): Promise<HealthSamples>;
  /** Opens the system screen that holds the permission switches. */
  openPermissionSettings(): Promise<void>;
}
