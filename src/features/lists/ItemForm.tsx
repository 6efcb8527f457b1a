import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { WriteError } from "../../components/FieldError";
import { TextField } from "../../components/TextField";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { ColorPicker } from "./ColorPicker";
import { EmojiPicker } from "./EmojiPicker";
import { NameField } from "./NameField";
import type { ItemEditor } from "./useItemEditor";

export function ItemForm({ editor }: { editor: ItemEditor }): ReactElement {
  const { t } = useI18n();
  const { kind, storedItem, draft, validation, updateDraft, saveDraft } = editor;
  const isArchived = storedItem?.archived ?? false;
  const { isEmojiValid } = validation;
  /** The text that the emoji field opened with, or `null` while it is hidden. */
  const [initialEmojiText, setInitialEmojiText] = useState(isEmojiValid ? null : draft.emoji);

  function selectEmoji(emoji: string): void {
    setInitialEmojiText(null);
    updateDraft({ emoji });
  }

  return (
    <>
      <NameField editor={editor} onSubmit={() => saveDraft(isArchived)} />
      {/* Above the pickers, where the keyboard cannot cover it on a small phone. */}
      {initialEmojiText !== null && (
        <TextField
          label={t("lists.emojiField")}
          autoFocus
          enterKeyHint="done"
          defaultValue={initialEmojiText}
          error={isEmojiValid ? undefined : t("lists.invalidEmoji")}
          onChangeText={(text) => updateDraft({ emoji: text.trim() })}
        />
      )}
      <ColorPicker selectedColor={draft.color} onSelect={(color) => updateDraft({ color })} />
      <EmojiPicker
        kind={kind}
        selectedEmoji={validation.emoji}
        onSelect={selectEmoji}
        onRequestOther={() => setInitialEmojiText(initialEmojiText ?? "")}
      />
      <View style={styles.actions}>
        <WriteError error={editor.writeError} />
        <Button label={t("common.save")} onPress={() => saveDraft(isArchived)} />
        {storedItem && (
          <View style={styles.secondaryActions}>
            <Button
              variant="text"
              label={t(isArchived ? "common.itemName.unarchive" : "lists.archive")}
              onPress={() => saveDraft(!isArchived)}
            />
            <Button
              variant="dangerText"
              label={t("common.delete")}
              onPress={() => editor.setPhase("confirmingDelete")}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
  secondaryActions: {
    columnGap: spacing.xxl,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
});
