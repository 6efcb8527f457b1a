import { I18n } from "i18n-js";
import { de, en, es, fr, ja, pt, ru, zh } from "make-plural/cardinals";

import type { Language } from "../domain/settings";
import { type Messages, messagesByLanguage } from "./messages";

type KeysOf<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key
    : "few" extends keyof Node[Key]
      ? Key
      : `${Key}.${KeysOf<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeysOf<Messages>;

/** Numbers in `values` are formatted for the locale, and `count` selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const PLURAL_RULES = { en, de, es, fr, "pt-BR": pt, ru, ja, "zh-Hans": zh };

export function createTranslate(
  language: Language,
  formatNumber: (value: number) => string,
): Translate {
  const i18n = new I18n({ [language]: messagesByLanguage[language] }, { locale: language });
  // Spanish, French and Portuguese select "many" for millions, which their messages word as "other".
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), "other"]);
  // One pass: the default interpolation would expand placeholders inside the user's own text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value = values[name] as string | number;
      return typeof value === "number" ? formatNumber(value) : value;
    });
  return (key, values) => i18n.t(key, values);
}
