import { getUptimeMs } from "../../../modules/device-security";
import type { Clock } from "../clock";

export function createDeviceClock(): Clock {
  return { getNow: () => new Date(), getUptimeMs };
}
