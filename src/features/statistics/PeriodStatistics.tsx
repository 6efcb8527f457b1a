import { keepPreviousData } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { QueryView } from "../../components/QueryView";
import { getStatistics } from "../../db/repositories/statistics";
import type { DayKey } from "../../domain/dates";
import type { Period } from "../../domain/period";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { EmptyStatistics } from "./EmptyStatistics";
import { StatisticsCards } from "./StatisticsCards";

export const SKELETON_HEIGHTS = [84, 84, 212, 180];

interface PeriodStatisticsProps {
  period: Period;
  today: DayKey;
  isDiaryEmpty: boolean;
}

/** Queries `period`, so mount it only for a period that the user has access to. */
export function PeriodStatistics({
  period,
  today,
  isDiaryEmpty,
}: PeriodStatisticsProps): ReactElement {
  const isFocused = useIsFocused();
  const query = useDiaryQuery(
    ["statistics", period],
    (database) => getStatistics(database, period),
    {
      // Paging keeps the cards in place. All time takes long enough to need the skeleton.
      placeholderData: period.kind === "all" ? undefined : keepPreviousData,
      subscribed: isFocused,
    },
  );

  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(statistics) =>
        statistics.recordCount === 0 ? (
          <EmptyStatistics isDiaryEmpty={isDiaryEmpty} />
        ) : (
          <StatisticsCards
            key={`${statistics.period.kind}-${statistics.period.firstDay}`}
            statistics={statistics}
            today={today}
          />
        )
      }
    </QueryView>
  );
}
