import { createContext, use } from "react";

import type { Language } from "../domain/settings";
import type { DeviceLocale } from "../services/localization";
import { createFormatters, type Formatters } from "./formatters";
import { getDeviceLanguage, getFormattingTag } from "./language";
import { createTranslate, type Translate } from "./translation";

export type { DateStyle } from "./formatters";
export type { MessageKey, Translate } from "./translation";

export interface I18n
  extends Formatters, Pick<DeviceLocale, "decimalSeparator" | "firstWeekday" | "timeZone"> {
  language: Language;
  languageTag: string;
  t: Translate;
}

export function createI18n(preference: Language | "system", deviceLocale: DeviceLocale): I18n {
  const { languageTags, uses24HourClock, decimalSeparator, firstWeekday, timeZone } = deviceLocale;
  const language = preference === "system" ? getDeviceLanguage(languageTags) : preference;
  const languageTag = getFormattingTag(language, languageTags);
  const formatters = createFormatters(languageTag, uses24HourClock);
  const t = createTranslate(language, formatters.formatNumber);
  return { ...formatters, language, languageTag, decimalSeparator, firstWeekday, timeZone, t };
}

export const I18nContext = createContext<I18n | null>(null);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (i18n === null) throw new Error("I18nContext has no provider above this component.");
  return i18n;
}
