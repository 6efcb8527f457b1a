import type { Language } from "../domain/settings";
import { en } from "./locales/en";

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

export const messagesByLanguage: Partial<Record<Language, Messages>> = { en };
