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

/** A filter with a search. The search is the user's own text, so it is never a route parameter. */
export interface HistoryCriteria extends HistoryFilter {
  /** The output of `toSearchTerm`, matched against notes and item names. */
  searchTerm?: string;
}

export function isFilterActive(filter: HistoryFilter): boolean {
  const { itemIds, protection, rating, hasNoPartner, period } = filter;
  return [itemIds?.length, protection, rating, hasNoPartner, period].some(Boolean);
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
    itemIds: items ? [...new Set(String(items).split(","))] : undefined,
    protection: PROTECTION_METHODS.find((method) => method === parameters.protection),
    rating: RATINGS.find((rating) => String(rating) === parameters.rating),
    hasNoPartner: parameters.noPartner === "true",
    period: isDayKey(from) && isDayKey(to) ? { firstDay: from, lastDay: to } : undefined,
  };
}
