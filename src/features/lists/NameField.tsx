import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "../../components/Avatar";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { TextField } from "../../components/TextField";
import { useI18n } from "../../i18n";
import { getNameError } from "../../i18n/nameError";
import { spacing } from "../../styles/tokens";
import type { ItemEditor } from "./useItemEditor";

interface NameFieldProps {
  editor: ItemEditor;
  onSubmit: () => void;
}

/** The name beside a preview of the item's avatar. */
export function NameField({ editor, onSubmit }: NameFieldProps): ReactElement {
  const { t } = useI18n();
  const { storedItem, draft, validation, hasSubmitted } = editor;
  // Uncontrolled, because the draft reaches a sheet through a portal, a render after the keystroke.
  const [initialName] = useState(draft.name);
  const { name, emoji } = validation;
  const nameError = getNameError(t, name);
  const existingItem = name.status === "duplicate" ? name.existingItem : null;
  const isErrorShown = name.status === "tooLong" || (hasSubmitted && !existingItem?.archived);
  const isRenamed = name.status === "valid" && name.name !== storedItem?.name;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Avatar item={{ name: draft.name.trim(), color: draft.color, emoji }} size={56} />
        </View>
        <View style={styles.field}>
          <TextField
            label={t("common.itemName.label")}
            autoFocus={storedItem === null}
            enterKeyHint="done"
            defaultValue={initialName}
            error={isErrorShown ? nameError : undefined}
            onChangeText={(text) => editor.updateDraft({ name: text })}
            onSubmitEditing={onSubmit}
          />
          {isRenamed && storedItem && storedItem.recordCount > 0 && (
            <Text variant="caption" color="textMuted">
              {t("lists.renameHint", { count: storedItem.recordCount })}
            </Text>
          )}
        </View>
      </View>
      {existingItem?.archived && nameError && (
        <Notice
          message={nameError}
          action={{
            label: t("common.itemName.unarchive"),
            onPress: () => editor.unarchiveDuplicate(existingItem.id),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  avatar: { paddingTop: 2 },
  field: { flex: 1, gap: spacing.sm },
});
