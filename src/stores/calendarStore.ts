import { createStore, type StoreApi } from "zustand";

import type { DayKey } from "../domain/dates";

/** `selectedDay` is `null` while the calendar follows the current day. */
export type CalendarStore = StoreApi<{ selectedDay: DayKey | null }>;

export function createCalendarStore(): CalendarStore {
  return createStore<{ selectedDay: DayKey | null }>(() => ({ selectedDay: null }));
}
