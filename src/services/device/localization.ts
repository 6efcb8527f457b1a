import { getCalendars, getLocales } from "expo-localization";

import type { Weekday } from "../../domain/dates";
import type { DeviceLocale, Localization } from "../localization";

const MONDAY: Weekday = 1;

function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    timeZone: timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    // expo-localization numbers weekdays from 1 for Sunday.
    firstWeekday: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
    uses24HourClock: uses24hourClock,
    decimalSeparator: locales[0].decimalSeparator ?? ".",
  };
}

export function createDeviceLocalization(): Localization {
  return { getDeviceLocale };
}
