import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useId } from "react";

import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { useCustomFields } from "../../../hooks/useCustomFields";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";
import { useListItems } from "../../../hooks/useListItems";
import { useServices } from "../../../hooks/useServices";
import { MissingRecord } from "../MissingRecord";
import { EditorHeader } from "./EditorHeader";
import { type EditorParameters, loadEditorSetup } from "./editorSetup";
import { RecordForm } from "./RecordForm";

export function RecordEditorScreen(): ReactElement {
  const services = useServices();
  const parameters = useLocalSearchParams<EditorParameters>();
  // Loaded once per editor: "static" exempts it from the invalidation after an inline add.
  const setupQuery = useDiaryQuery(
    ["editorSetup", useId()],
    (database) => loadEditorSetup(database, services, parameters),
    { staleTime: "static", gcTime: 0 },
  );
  const itemsQuery = useListItems();
  const fieldsQuery = useCustomFields();

  if (setupQuery.data && itemsQuery.data && fieldsQuery.data) {
    return <RecordForm setup={setupQuery.data} items={itemsQuery.data} fields={fieldsQuery.data} />;
  }

  const queries = [setupQuery, itemsQuery, fieldsQuery];
  const pendingState = {
    data: setupQuery.data === null ? null : undefined,
    isError: queries.some((query) => query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  return (
    <Screen header={<EditorHeader isEditing={parameters.id !== undefined} />}>
      <QueryView query={pendingState} skeletonHeights={[200, 130, 64, 72]}>
        {() => <MissingRecord />}
      </QueryView>
    </Screen>
  );
}
