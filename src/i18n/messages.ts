import type { Language } from "../domain/settings";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { ja } from "./locales/ja";
import { ptBr } from "./locales/pt-BR";
import { ru } from "./locales/ru";
import { zhHans } from "./locales/zh-Hans";

export interface PluralForms {
  one?: string;
  few?: string;
  many?: string;
  other: string;
}

/** Widens plural nodes, because each language has its own set of forms. */
type MessageTree<Node> = Node extends string
  ? string
  : Node extends { one: string; other: string }
    ? PluralForms
    : { [Key in keyof Node]: MessageTree<Node[Key]> };

export type Messages = MessageTree<typeof en>;

export const messagesByLanguage: Record<Language, Messages> = {
  en,
  de,
  es,
  fr,
  "pt-BR": ptBr,
  ru,
  ja,
  "zh-Hans": zhHans,
};
