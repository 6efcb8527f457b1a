import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { navigateBack } from "../../../components/navigation";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { BackHeader } from "../../../components/ScreenHeader";
import { Text } from "../../../components/Text";
import { getRecordDetail } from "../../../db/repositories/recordDetail";
import { deleteRecord } from "../../../db/repositories/records";
import { useDiaryMutation } from "../../../hooks/useDiaryMutation";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";
import { useI18n } from "../../../i18n";
import { DeleteRecordDialog } from "../DeleteRecordDialog";
import { MissingRecord } from "../MissingRecord";
import { BodyCard } from "./BodyCard";
import { CustomValueList } from "./CustomValueList";
import { OverviewCard } from "./OverviewCard";
import { RecordHeading } from "./RecordHeading";
import { TagCard } from "./TagCard";

export function RecordDetailScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDiaryQuery(["recordDetail", id], (database) => getRecordDetail(database, id));
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteMutation = useDiaryMutation(deleteRecord);

  async function confirmDeletion(): Promise<void> {
    await deleteMutation.mutateAsync(id);
    setIsDeleting(false);
    navigateBack();
  }

  const header = (
    <BackHeader>
      {query.data && (
        <>
          <IconButton icon="trash" label={t("record.delete")} onPress={() => setIsDeleting(true)} />
          <Button
            size="small"
            label={t("common.edit")}
            onPress={() => router.navigate(`/record/${id}/edit`)}
          />
        </>
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeletonHeights={[104, 144, 120]}>
        {(detail) =>
          detail === null ? (
            <MissingRecord />
          ) : (
            <>
              <RecordHeading record={detail.record} />
              <OverviewCard record={detail.record} items={detail.items} />
              {detail.record.notes !== "" && (
                <Card>
                  <Text variant="bodyLarge">{detail.record.notes}</Text>
                </Card>
              )}
              <TagCard items={detail.items} />
              <BodyCard record={detail.record} />
              <CustomValueList fields={detail.fields} values={detail.record.customValues} />
            </>
          )
        }
      </QueryView>
      <DeleteRecordDialog
        isOpen={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
