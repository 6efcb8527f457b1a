/**
 * Returns a JSON object that maps each bucket's start to its end, for `json_each`. JavaScript
 * supplies the boundaries because SQLite knows no time zones.
 */
export function toBucketJson(boundaries: Date[]): string {
  const endsByStart: Record<string, string> = {};
  let previousInstant: string | undefined;
  for (const boundary of boundaries) {
    const instant = boundary.toISOString();
    if (previousInstant) endsByStart[previousInstant] = instant;
    previousInstant = instant;
  }
  return JSON.stringify(endsByStart);
}
