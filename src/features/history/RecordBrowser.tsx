import { type ReactElement, type ReactNode, useState } from "react";

import { Chip } from "../../components/Chip";
import { QueryView } from "../../components/QueryView";
import { ScreenFrame } from "../../components/ScreenFrame";
import { SearchField } from "../../components/SearchField";
import { StateView } from "../../components/StateView";
import { type HistoryFilter, isFilterActive } from "../../domain/historyFilter";
import { toSearchTerm } from "../../domain/search";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useI18n } from "../../i18n";
import { NoMatches, NoRecords } from "./EmptyHistory";
import { FilterBar } from "./FilterBar";
import { RecordList } from "./RecordList";
import { useHistory } from "./useHistory";

/** Keeps a pasted text far below SQLite's limit on the length of a LIKE pattern. */
const MAX_SEARCH_LENGTH = 200;

interface RecordBrowserProps {
  initialFilter: HistoryFilter;
  bottomPadding: number;
  /** `matchCount` is `undefined` until it is known, and for an empty diary. */
  renderTitle: (matchCount: number | undefined, action: ReactNode) => ReactNode;
}

/** The search field, the filters and the list of matching records. */
export function RecordBrowser(props: RecordBrowserProps): ReactElement {
  const { initialFilter, bottomPadding, renderTitle } = props;
  const { t } = useI18n();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const history = useHistory({ ...filter, searchTerm: toSearchTerm(searchText) });
  const { data, matchCount: count } = history;
  const isRestricted = data && (isFilterActive(data.criteria) || data.criteria.searchTerm !== "");
  const isDiaryEmpty = data?.records.length === 0 && !isRestricted;
  const isCountAnnounced = isRestricted && history.isCountCurrent && count !== undefined;
  useAnnouncement(isCountAnnounced ? t("common.recordCount", { count }) : null);

  function clearCriteria(): void {
    setFilter({});
    setSearchText("");
  }

  const clearButton = isFilterActive(filter) && (
    <Chip
      label={t("history.clear")}
      accessibilityLabel={t("history.clearFilters")}
      onPress={clearCriteria}
    />
  );
  const header = isDiaryEmpty ? (
    renderTitle(undefined, null)
  ) : (
    <>
      {renderTitle(count, clearButton)}
      <SearchField
        label={t("common.search")}
        placeholder={t("history.searchPlaceholder")}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FilterBar filter={filter} items={data?.items} onChange={setFilter} />
    </>
  );

  return (
    <ScreenFrame header={header}>
      {data && data.records.length > 0 && !history.isError ? (
        <RecordList
          result={data}
          bottomPadding={bottomPadding}
          onEndReached={() => void history.loadNextPage()}
        />
      ) : (
        <StateView bottomPadding={bottomPadding}>
          <QueryView query={history} skeletonHeights={[122, 72, 72, 102]}>
            {() => (isDiaryEmpty ? <NoRecords /> : <NoMatches onClear={clearCriteria} />)}
          </QueryView>
        </StateView>
      )}
    </ScreenFrame>
  );
}
