export interface Clock {
  /** The wall clock, which the user can change. */
  getNow(): Date;
  /** Monotonic milliseconds since boot, including sleep. */
  getUptimeMs(): number;
}
