import type { ReactElement } from "react";

import { TitleHeader } from "../../components/ScreenHeader";
import { useTabBarClearance } from "../../hooks/useBottomInset";
import { useI18n } from "../../i18n";
import { RecordBrowser } from "./RecordBrowser";

export function HistoryScreen(): ReactElement {
  const { t, formatNumber } = useI18n();
  return (
    <RecordBrowser
      initialFilter={{}}
      bottomPadding={useTabBarClearance()}
      renderTitle={(matchCount, action) => (
        <TitleHeader
          title={t("common.tabs.history")}
          detail={matchCount === undefined ? undefined : formatNumber(matchCount)}
        >
          {action}
        </TitleHeader>
      )}
    />
  );
}
