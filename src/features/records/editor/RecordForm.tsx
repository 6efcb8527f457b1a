import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { Button } from "../../../components/Button";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { WriteError } from "../../../components/FieldError";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import type { CustomField } from "../../../domain/customField";
import type { ListItem } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";
import { DeleteRecordDialog } from "../DeleteRecordDialog";
import { BodySection } from "./BodySection";
import { CustomFieldSection } from "./CustomFieldSection";
import { EditorHeader } from "./EditorHeader";
import type { EditorSetup } from "./editorSetup";
import { ItemSections } from "./ItemSections";
import { NotesCard } from "./NotesCard";
import { TimeCard } from "./TimeCard";
import { useEditorExit } from "./useEditorExit";
import { useErrorScroll } from "./useErrorScroll";
import { useRecordForm } from "./useRecordForm";

interface RecordFormProps {
  setup: EditorSetup;
  items: ListItem[];
  fields: CustomField[];
}

export function RecordForm({ setup, items, fields }: RecordFormProps): ReactElement {
  const { t } = useI18n();
  const form = useRecordForm(setup, fields);
  const { scrollRef, recordLayout, scrollToError } = useErrorScroll();
  const [dialog, setDialog] = useState<"discard" | "delete" | null>(null);
  const openDialog = form.outcome === null ? dialog : null;
  const sectionProps = { draft: form.draft, errors: form.errors, updateDraft: form.updateDraft };
  useEditorExit(form.isChanged, form.outcome, () => setDialog("discard"));

  function handleSave(): void {
    Keyboard.dismiss();
    const errors = form.submitForm();
    if (errors) scrollToError(errors);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<EditorHeader isEditing={setup.storedRecord !== null} />}
      footer={
        <>
          <WriteError error={form.saveError} />
          <Button label={t("common.save")} onPress={handleSave} />
        </>
      }
    >
      {setup.isRestored && <Notice message={t("editor.restoredDraft")} />}
      <View onLayout={(event) => recordLayout("time", event)}>
        <TimeCard {...sectionProps} />
      </View>
      <View onLayout={(event) => recordLayout("notes", event)}>
        <NotesCard {...sectionProps} />
      </View>
      <ItemSections {...sectionProps} items={items} initialDraft={setup.initialDraft} />
      <View onLayout={(event) => recordLayout("body", event)}>
        <BodySection {...sectionProps} />
      </View>
      <View onLayout={(event) => recordLayout("customFields", event)}>
        <CustomFieldSection {...sectionProps} fields={fields} setup={setup} />
      </View>
      {setup.storedRecord && (
        <Button
          variant="dangerText"
          label={t("record.delete")}
          onPress={() => setDialog("delete")}
        />
      )}
      <DiscardDialog
        isOpen={openDialog === "discard"}
        onConfirm={form.discardDraft}
        onCancel={() => setDialog(null)}
      />
      <DeleteRecordDialog
        isOpen={openDialog === "delete"}
        onConfirm={form.deleteStoredRecord}
        onCancel={() => setDialog(null)}
      />
    </Screen>
  );
}
