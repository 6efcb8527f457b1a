import { router } from "expo-router";
import { type ReactElement, useState } from "react";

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
  action: "create" | "edit" | "delete";
  field: CustomFieldDefinition;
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

  function startField(template: FieldTemplate = { label: "", type: "text" }): void {
    const field = { ...template, id: crypto.createUuid() };
    runAsMember(() => setDialog({ action: "create", field }));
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
            <FieldList fields={fields} onSelect={(field) => setDialog({ action: "edit", field })} />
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
        isOpen={dialog?.action === "create" || dialog?.action === "edit"}
        title={t(dialog?.action === "create" ? "customFields.newTitle" : "customFields.editTitle")}
        onClose={closeDialog}
      >
        {dialog && (
          <FieldForm
            field={dialog.field}
            isNew={dialog.action === "create"}
            allFields={fields}
            onSaved={closeDialog}
            onDelete={() => setDialog({ ...dialog, action: "delete" })}
          />
        )}
      </Sheet>
      <DeleteFieldDialog
        field={fields.find(({ id }) => dialog?.action === "delete" && id === dialog.field.id)}
        onClose={closeDialog}
      />
    </Screen>
  );
}
