import type { Weekday } from "../../src/domain/dates";
import type { DeviceLocale } from "../../src/services/localization";

/** Chromium has this method, but TypeScript's library does not declare it. 7 is Sunday. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export function getBrowserLocale(): DeviceLocale {
  const locale = new Intl.Locale(navigator.language) as LocaleWithWeekInfo;
  return {
    languageTags: [...navigator.languages],
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    firstWeekday: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    uses24HourClock: null,
    decimalSeparator: (1.5).toLocaleString(navigator.language).charAt(1),
  };
}
