const MAX_INTERVAL_COUNT = 5;
const MIN_INTERVAL_COUNT = 2;

/**
 * Returns integer ticks from 0 to at least `maxValue`, in steps of 1, 2 or 5 times a power of ten.
 * chart-kit takes no list of ticks, but its own include these when its domain ends at the last one.
 */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(MIN_INTERVAL_COUNT, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
