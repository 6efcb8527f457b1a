import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../components/IconButton";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import type { ListKind } from "../../domain/listItem";
import { useI18n } from "../../i18n";
import { corners, sizes } from "../../styles/tokens";

const SUGGESTED_EMOJI: Record<ListKind, string[]> = {
  partner: ["🌙", "☀️", "🌿", "🌸", "❤️"],
  place: ["🛏️", "🚿", "🛋️", "🏨", "⛺"],
  clothing: ["👘", "👗", "👔", "👙", "🎀"],
  prop: ["🕯️", "🎶", "🧴", "🍓", "🎲"],
  pose: ["🥄", "🌊", "🔥", "✨", "🦋"],
};

interface EmojiPickerProps {
  kind: ListKind;
  /** As typed, and empty for none. */
  emoji: string;
  isValid: boolean;
  onChange: (emoji: string) => void;
}

/** Offers a few emoji, which toggle, and a field for any other. */
export function EmojiPicker({ kind, emoji, isValid, onChange }: EmojiPickerProps): ReactElement {
  const { t } = useI18n();
  /** The text that the field opened with, or `null` while it is hidden. */
  const [initialText, setInitialText] = useState(isValid ? null : emoji);
  const suggestions = SUGGESTED_EMOJI[kind];
  const isCustom = isValid && emoji !== "" && !suggestions.includes(emoji);
  const choices = isCustom ? [...suggestions.slice(0, -1), emoji] : suggestions;

  function toggleEmoji(choice: string): void {
    setInitialText(null);
    onChange(choice === emoji ? "" : choice);
  }

  return (
    <Section title={t("lists.emoji")}>
      <View style={styles.row}>
        {choices.map((choice) => (
          <Touchable
            key={choice}
            role="checkbox"
            aria-label={choice}
            aria-checked={choice === emoji}
            onPress={() => toggleEmoji(choice)}
            style={[styles.choice, choice === emoji && styles.selected]}
          >
            <Text variant="title" allowFontScaling={false}>
              {choice}
            </Text>
          </Touchable>
        ))}
        <IconButton
          icon="face-smile"
          label={t("lists.otherEmoji")}
          onPress={() => setInitialText(initialText ?? "")}
        />
      </View>
      {initialText !== null && (
        <TextField
          label={t("lists.emojiField")}
          autoFocus
          enterKeyHint="done"
          defaultValue={initialText}
          error={isValid ? undefined : t("lists.invalidEmoji")}
          onChangeText={(text) => onChange(text.trim())}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", justifyContent: "space-between" },
  choice: {
    ...corners.pill,
    alignItems: "center",
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.surface,
    borderWidth: 2,
    height: sizes.touchTarget,
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  selected: { borderColor: theme.colors.primary },
}));
