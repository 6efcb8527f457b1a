import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { DiscardDialog } from "../../components/DiscardDialog";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { BackHeader } from "../../components/ScreenHeader";
import { Sheet } from "../../components/Sheet";
import { getCountedCustomFields } from "../../db/repositories/customFields";
import type { CustomFieldDefinition } from "../../domain/customField";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";
import { useMembershipGate } from "../membership";
import { DeleteFieldDialog } from "./DeleteFieldDialog";
import { EmptyFields, type FieldTemplate } from "./EmptyFields";
import { FieldForm } from "./FieldForm";
import { FieldList } from "./FieldList";

interface Dialog {
  action: "edit" | "discard" | "delete";
  initialField: CustomFieldDefinition;
  /** Outlives the form, so a canceled dialog returns to what was typed. */
  draft: CustomFieldDefinition;
}

export function CustomFieldsScreen(): ReactElement {
  const { t } = useI18n();
  const { crypto } = useServices();
  const isMember = useMembershipAccess();
  const runAsMember = useMembershipGate();
  const query = useDiaryQuery(["countedCustomFields"], getCountedCustomFields);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const fields = query.data ?? [];
  const closeDialog = (): void => setDialog(null);
  const storedField = fields.find(({ id }) => id === dialog?.draft.id);
  const isChanged = JSON.stringify(dialog?.draft) !== JSON.stringify(dialog?.initialField);

  function setAction(action: Dialog["action"]): void {
    setDialog(dialog && { ...dialog, action });
  }

  function openForm(field: CustomFieldDefinition): void {
    setDialog({ action: "edit", initialField: field, draft: field });
  }

  function startField(template: FieldTemplate = { label: "", type: "text" }): void {
    runAsMember(() => openForm({ ...template, id: crypto.createUuid() }));
  }

  const header = (
    <BackHeader title={t("settings.customFields")}>
      {fields.length > 0 && (
        <IconButton icon="plus" label={t("customFields.add")} onPress={() => startField()} />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={[180]}>
        {() =>
          fields.length === 0 ? (
            <EmptyFields onAdd={startField} />
          ) : (
            <FieldList fields={fields} onSelect={openForm} />
          )
        }
      </QueryView>
      {!isMember && fields.length > 0 && (
        <Notice
          message={t("customFields.membersOnly")}
          action={{
            label: t("customFields.seeMembership"),
            onPress: () => router.navigate("/membership"),
          }}
        />
      )}
      <Sheet
        isOpen={dialog?.action === "edit"}
        title={t(storedField ? "customFields.editTitle" : "customFields.newTitle")}
        onClose={isChanged ? () => setAction("discard") : closeDialog}
      >
        {dialog && (
          <FieldForm
            draft={dialog.draft}
            isNew={!storedField}
            allFields={fields}
            onChange={(draft) => setDialog({ ...dialog, draft })}
            onSaved={closeDialog}
            onDelete={() => setAction("delete")}
          />
        )}
      </Sheet>
      <DiscardDialog
        isOpen={dialog?.action === "discard"}
        onConfirm={closeDialog}
        onCancel={() => setAction("edit")}
      />
      <DeleteFieldDialog
        field={dialog?.action === "delete" ? storedField : undefined}
        onClose={closeDialog}
      />
    </Screen>
  );
}
