import { MINUTE_MS, type TimeRange } from "./dates";

/** A range in which the device's time zone keeps one UTC offset. */
export interface OffsetRange extends TimeRange {
  /** Local time minus UTC. */
  offsetMin: number;
}

/** No zone in the IANA database changes its offset twice within this interval. */
const PROBE_INTERVAL_MS = 3 * 24 * 60 * MINUTE_MS;

function getOffsetMin(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}

/** Bisects for the first instant after `lowMs` whose offset differs from that of `lowMs`. */
function findTransitionMs(lowMs: number, highMs: number): number {
  if (highMs - lowMs <= 1) return highMs;
  const middleMs = Math.floor((lowMs + highMs) / 2);
  return getOffsetMin(middleMs) === getOffsetMin(lowMs)
    ? findTransitionMs(middleMs, highMs)
    : findTransitionMs(lowMs, middleMs);
}

/** Splits `range` at every change of the UTC offset, such as the start and the end of DST. */
export function splitByUtcOffset(range: TimeRange): OffsetRange[] {
  const lastMs = Date.parse(range.to) - 1;
  const ranges: OffsetRange[] = [];
  let from = range.from;
  let probeMs = Date.parse(from);
  let offsetMin = getOffsetMin(probeMs);
  while (probeMs < lastMs) {
    const nextProbeMs = Math.min(probeMs + PROBE_INTERVAL_MS, lastMs);
    const nextOffsetMin = getOffsetMin(nextProbeMs);
    if (nextOffsetMin !== offsetMin) {
      const to = new Date(findTransitionMs(probeMs, nextProbeMs)).toISOString();
      ranges.push({ from, to, offsetMin });
      from = to;
      offsetMin = nextOffsetMin;
    }
    probeMs = nextProbeMs;
  }
  return [...ranges, { from, to: range.to, offsetMin }];
}
