import { type Language, LANGUAGES } from "../domain/settings";

function getPrimarySubtag(languageTag: string): string {
  return languageTag.split("-")[0] ?? languageTag;
}

function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getPrimarySubtag(firstTag) === getPrimarySubtag(secondTag);
}

/** Returns the first of the device's languages that the app has, or English. */
export function getDeviceLanguage(deviceTags: string[]): Language {
  const matches = deviceTags.flatMap((tag) =>
    LANGUAGES.filter((language) => isSameLanguage(language, tag)),
  );
  return matches[0] ?? "en";
}

/** Returns the tag for dates and numbers: the device's regional form of `language`, if it has one. */
export function getFormattingTag(language: Language, deviceTags: string[]): string {
  return deviceTags.find((tag) => isSameLanguage(tag, language)) ?? language;
}

/** Each language's name in that language, so a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  "pt-BR": "Português (Brasil)",
  ru: "Русский",
  ja: "日本語",
  "zh-Hans": "简体中文",
};
