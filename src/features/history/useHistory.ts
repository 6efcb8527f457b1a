import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  countHistoryRecords,
  getHistoryPage,
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
} from "../../db/repositories/history";
import { getListItems } from "../../db/repositories/listItems";
import type { HistoryCriteria } from "../../domain/historyFilter";
import type { ListItem } from "../../domain/listItem";
import type { RecordSummary } from "../../domain/record";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { useSession } from "../../hooks/useSession";

export interface HistoryResult {
  /** What `records` were read for. It lags behind the requested criteria while those load. */
  criteria: HistoryCriteria;
  records: RecordSummary[];
}

interface History {
  /** The result so far, with every list item for the filter controls. */
  data: (HistoryResult & { items: ListItem[] }) | undefined;
  matchCount: number | undefined;
  /** False while `matchCount` is still that of earlier criteria, or the screen is not focused. */
  isCountCurrent: boolean;
  isError: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => Promise<void>;
}

function getNextCursor({ records }: HistoryResult): HistoryCursor | undefined {
  const lastRecord = records[HISTORY_PAGE_SIZE - 1];
  return lastRecord && { startAt: lastRecord.startAt, id: lastRecord.id };
}

function mergePages({ pages }: { pages: HistoryResult[] }): HistoryResult {
  return { criteria: pages[0]?.criteria ?? {}, records: pages.flatMap(({ records }) => records) };
}

/** Reads the records that meet `criteria`, a page at a time, and counts them separately. */
export function useHistory(criteria: HistoryCriteria): History {
  const { database } = useSession();
  // A disabled query keeps its data, and refetches once when enabled if a write invalidated it.
  const isFocused = useIsFocused();
  const options = { enabled: isFocused, gcTime: 0, placeholderData: keepPreviousData };

  const pagesQuery = useInfiniteQuery({
    ...options,
    queryKey: ["historyPages", criteria],
    queryFn: async ({ pageParam }): Promise<HistoryResult> => ({
      criteria,
      records: await getHistoryPage(database, criteria, pageParam),
    }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: getNextCursor,
    select: mergePages,
  });
  const itemsQuery = useDiaryQuery(["historyItems"], getListItems, options);
  const countQuery = useDiaryQuery(
    ["historyCount", criteria],
    (reader) => countHistoryRecords(reader, criteria),
    // Counting reads every match, so it waits for the first page and skips superseded keystrokes.
    { ...options, enabled: isFocused && pagesQuery.isSuccess && !pagesQuery.isPlaceholderData },
  );
  const queries = [pagesQuery, itemsQuery, countQuery];

  return {
    data: pagesQuery.data && itemsQuery.data && { ...pagesQuery.data, items: itemsQuery.data },
    matchCount: countQuery.data,
    isCountCurrent: isFocused && !countQuery.isPlaceholderData,
    isError: queries.some((query) => query.isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    async loadNextPage() {
      if (!isFocused || !pagesQuery.hasNextPage) return;
      // Canceling a refetch would keep the pages from before the write, so this waits for it.
      if (pagesQuery.isRefetching) await pagesQuery.refetch({ cancelRefetch: false });
      await pagesQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
