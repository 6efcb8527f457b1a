import { router } from "expo-router";

import { type HistoryFilter, toHistoryParameters } from "../domain/historyFilter";

/** Goes back, or to the calendar when a deep link left nothing to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Pushes the record list restricted to `filter`, so Back returns to the caller. */
export function openFilteredRecords(filter: HistoryFilter): void {
  router.navigate({ pathname: "/records", params: toHistoryParameters(filter) });
}
