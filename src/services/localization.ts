import type { Weekday } from "../domain/dates";

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  /** IANA name. */
  timeZone: string;
  firstWeekday: Weekday;
  /** `null` when the device has no preference, so the language's convention applies. */
  uses24HourClock: boolean | null;
  decimalSeparator: string;
}

export interface Localization {
  getDeviceLocale(): DeviceLocale;
}
