import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../components/IconButton";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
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
  selectedEmoji: string | null;
  /** Receives an empty string when the selected emoji is tapped again. */
  onSelect: (emoji: string) => void;
  onRequestOther: () => void;
}

export function EmojiPicker({
  kind,
  selectedEmoji,
  onSelect,
  onRequestOther,
}: EmojiPickerProps): ReactElement {
  const { t } = useI18n();
  const suggestions = SUGGESTED_EMOJI[kind];
  const isCustom = selectedEmoji !== null && !suggestions.includes(selectedEmoji);
  const choices = isCustom ? [...suggestions.slice(0, -1), selectedEmoji] : suggestions;

  return (
    <Section title={t("lists.emoji")}>
      <View style={styles.row}>
        {choices.map((choice) => (
          <Touchable
            key={choice}
            role="checkbox"
            aria-label={choice}
            aria-checked={choice === selectedEmoji}
            onPress={() => onSelect(choice === selectedEmoji ? "" : choice)}
            style={[styles.choice, choice === selectedEmoji && styles.selected]}
          >
            <Text aria-hidden variant="title" allowFontScaling={false}>
              {choice}
            </Text>
          </Touchable>
        ))}
        <IconButton icon="face-smile" label={t("lists.otherEmoji")} onPress={onRequestOther} />
      </View>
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
