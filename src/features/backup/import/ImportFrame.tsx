import type { ReactElement, ReactNode } from "react";

import { Screen } from "../../../components/Screen";
import { BackHeader } from "../../../components/ScreenHeader";
import { useI18n } from "../../../i18n";

interface ImportFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen that every step of an import shares. */
export function ImportFrame({ footer, children }: ImportFrameProps): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t("backup.import.title")} />} footer={footer}>
      {children}
    </Screen>
  );
}
