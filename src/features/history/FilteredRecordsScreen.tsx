import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BackHeader } from "../../components/ScreenHeader";
import { type HistoryParameters, parseHistoryParameters } from "../../domain/historyFilter";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useI18n } from "../../i18n";
import { RecordBrowser } from "./RecordBrowser";

/** The History list as a pushed screen, starting from the filter in the route parameters. */
export function FilteredRecordsScreen(): ReactElement {
  const { t } = useI18n();
  const filter = parseHistoryParameters(useLocalSearchParams<HistoryParameters>());
  return (
    <RecordBrowser
      // A deep link changes the parameters of the mounted screen.
      key={JSON.stringify(filter)}
      initialFilter={filter}
      bottomPadding={useBottomInset()}
      renderTitle={(count, action) => (
        <BackHeader title={count === undefined ? undefined : t("common.recordCount", { count })}>
          {action}
        </BackHeader>
      )}
    />
  );
}
