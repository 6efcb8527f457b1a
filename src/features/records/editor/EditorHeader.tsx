import type { ReactElement } from "react";

import { IconButton } from "../../../components/IconButton";
import { navigateBack } from "../../../components/navigation";
import { TitleHeader } from "../../../components/ScreenHeader";
import { useI18n } from "../../../i18n";

export function EditorHeader({ isEditing }: { isEditing: boolean }): ReactElement {
  const { t } = useI18n();
  return (
    <TitleHeader title={t(isEditing ? "editor.editTitle" : "editor.newTitle")}>
      <IconButton icon="x-mark" label={t("common.close")} onPress={navigateBack} />
    </TitleHeader>
  );
}
