import { type DayKey, isDayKey } from "./dates";
import { PROTECTION_METHODS, type Protection, type Rating, RATINGS } from "./record";

/** Conditions that a record must all meet. An absent property does not restrict. */
export interface HistoryFilter {
  /** List items of any kind, places included. */
  itemIds?: string[];
  protection?: Protection;
  rating?: Rating;
  hasNoPartner?: boolean;
  /** Both days are inclusive. */
  period?: { firstDay: DayKey; lastDay: DayKey };
}

export type HistoryParameters = Partial<
  Record<"items" | "protection" | "rating" | "noPartner" | "from" | "to", string>
>;

export function toHistoryParameters(filter: HistoryFilter): HistoryParameters {
  return {
    ...(filter.itemIds && { items: filter.itemIds.join(",") }),
    ...(filter.protection && { protection: filter.protection }),
    ...(filter.rating && { rating: String(filter.rating) }),
    ...(filter.hasNoPartner && { noPartner: "true" }),
    ...(filter.period && { from: filter.period.firstDay, to: filter.period.lastDay }),
  };
}

/** Parses route parameters, which a deep link can set to anything. Invalid ones are ignored. */
export function parseHistoryParameters(parameters: HistoryParameters): HistoryFilter {
  const { items, from = "", to = "" } = parameters;
  return {
    itemIds: items ? String(items).split(",") : undefined,
    protection: PROTECTION_METHODS.find((method) => method === parameters.protection),
    rating: RATINGS.find((rating) => String(rating) === parameters.rating),
    hasNoPartner: parameters.noPartner === "true",
    period: isDayKey(from) && isDayKey(to) ? { firstDay: from, lastDay: to } : undefined,
  };
}
