import { useStore } from "zustand";

import { type DayKey, toDayKey } from "../domain/dates";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

/** Returns the day chosen on the calendar, or `null` while it follows the current day. */
export function useSelectedDay(): DayKey | null {
  return useStore(useSession().calendarStore, (state) => state.selectedDay);
}

/** Selecting today or a later day makes the calendar follow the current day. */
export function useSelectDay(): (day: DayKey) => void {
  const { clock } = useServices();
  const { calendarStore } = useSession();
  return (day) =>
    calendarStore.setState({ selectedDay: day < toDayKey(clock.getNow()) ? day : null });
}
