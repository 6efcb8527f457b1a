import { isSingleEmoji } from "../../domain/emoji";
import {
  type ItemLabel,
  type ListItem,
  type NameValidation,
  validateName,
} from "../../domain/listItem";

/** The item form's fields as typed. An empty `emoji` means none. */
export interface ItemDraft {
  name: string;
  color: string;
  emoji: string;
}

export type ItemValues = Pick<ItemLabel, "name" | "color" | "emoji">;

export interface ItemValidation {
  name: NameValidation<ListItem>;
  /** `null` when the typed emoji is empty or invalid. */
  emoji: string | null;
  isEmojiValid: boolean;
  /** `null` unless every field is valid. */
  values: ItemValues | null;
}

export function toItemDraft({ name, color, emoji }: ItemValues): ItemDraft {
  return { name, color, emoji: emoji ?? "" };
}

/** `otherItems` are the items of the same list, archived ones included, except the edited one. */
export function validateItemDraft(
  draft: ItemDraft,
  otherItems: readonly ListItem[],
): ItemValidation {
  const name = validateName(draft.name, otherItems);
  const emoji = isSingleEmoji(draft.emoji) ? draft.emoji : null;
  const isEmojiValid = emoji !== null || draft.emoji === "";
  const values =
    name.status === "valid" && isEmojiValid ? { name: name.name, color: draft.color, emoji } : null;
  return { name, emoji, isEmojiValid, values };
}
