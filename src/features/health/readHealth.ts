import type { Health, HealthPermission } from "../../services/health";
import { type HealthValues, summarizeSamples, type DateRange } from "./healthValues";

export type HealthResult =
  | { status: "read"; values: HealthValues }
  | { status: "noData" | "noDataOrDenied" | "denied" | "unavailable" | "noDuration" };

/** Requests access and summarizes the samples in `range`. Rejects when the health store fails. */
export async function readHealth(
  health: Pick<Health, "readSamples">,
  requestPermission: () => Promise<HealthPermission>,
  range: DateRange | null,
): Promise<HealthResult> {
  if (range === null) return { status: "noDuration" };
  const permission = await requestPermission();
  if (permission === "denied" || permission === "unavailable") return { status: permission };
  const values = summarizeSamples(await health.readSamples(range.from, range.to));
  if (Object.keys(values).length > 0) return { status: "read", values };
  return { status: permission === "unknown" ? "noDataOrDenied" : "noData" };
}
