import { runInThisContext } from "node:vm";

// Jest gives tests a copy of `process.env`; only the real one changes the zone that `Date` uses.
const hostProcess = runInThisContext("process") as NodeJS.Process;

export const DEFAULT_TIME_ZONE = "Europe/Berlin";

export function setTimeZone(timeZone: string): void {
  hostProcess.env.TZ = timeZone;
}
