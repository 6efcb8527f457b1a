import { type ReactElement, useState } from "react";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { WriteError } from "../../components/FieldError";
import { IconBadge } from "../../components/IconBadge";
import { IconButton } from "../../components/IconButton";
import { QueryView } from "../../components/QueryView";
import { ScreenFrame } from "../../components/ScreenFrame";
import { BackHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StateView } from "../../components/StateView";
import { unarchiveListItem } from "../../db/repositories/listItems";
import { LIST_KINDS, type ListKind } from "../../domain/listItem";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useDiaryMutation } from "../../hooks/useDiaryMutation";
import { useListItems } from "../../hooks/useListItems";
import { useI18n } from "../../i18n";
import { ItemList } from "./ItemList";
import { ItemSheets } from "./ItemSheets";
import { useItemEditor } from "./useItemEditor";

const EMPTY_ICONS = {
  partner: "user",
  place: "map-pin",
  clothing: "tag",
  prop: "sparkles",
  pose: "heart",
} as const;

export function ListsScreen(): ReactElement {
  const { t } = useI18n();
  const bottomInset = useBottomInset();
  const [kind, setKind] = useState<ListKind>("partner");
  const query = useListItems();
  const items = query.data?.filter((item) => item.kind === kind) ?? [];
  const editor = useItemEditor(kind, items);
  const unarchiveMutation = useDiaryMutation(unarchiveListItem);

  const header = (
    <>
      <BackHeader title={t("settings.lists")}>
        <IconButton
          icon="plus"
          label={t(`common.addItem.${kind}`)}
          isDisabled={!query.isSuccess}
          onPress={() => editor.openEditor(null)}
        />
      </BackHeader>
      <SegmentedControl
        role="tab"
        label={t("settings.lists")}
        segments={LIST_KINDS.map((value) => ({ value, label: t(`common.listName.${value}`) }))}
        selectedValue={kind}
        onSelect={setKind}
      />
      <WriteError error={unarchiveMutation.error} />
    </>
  );

  return (
    <ScreenFrame header={header}>
      {query.isSuccess && items.length > 0 ? (
        <ItemList
          key={kind}
          items={items}
          onEdit={editor.openEditor}
          onUnarchive={({ id }) => unarchiveMutation.mutate(id)}
        />
      ) : (
        <StateView bottomPadding={bottomInset}>
          <QueryView query={query} skeletonHeights={[186]}>
            {() => (
              <EmptyState
                illustration={<IconBadge icon={EMPTY_ICONS[kind]} size={56} />}
                title={t(`lists.emptyTitle.${kind}`)}
                message={t("lists.emptyMessage")}
              >
                <Button
                  size="small"
                  label={t("lists.addFirst")}
                  onPress={() => editor.openEditor(null)}
                />
              </EmptyState>
            )}
          </QueryView>
        </StateView>
      )}
      <ItemSheets editor={editor} />
    </ScreenFrame>
  );
}
