import { type ReactElement, useDeferredValue } from "react";

import { openFilteredRecords } from "../../components/navigation";
import type { DayKey } from "../../domain/dates";
import type { HistoryFilter } from "../../domain/historyFilter";
import type { Statistics } from "../../domain/statistics";
import { PartnerCard, ProtectionCard } from "./cards/ShareCards";
import { SummaryCards } from "./cards/SummaryCards";
import { TimeOfDayCard } from "./cards/TimeOfDayCard";
import { TOP_ITEM_KINDS, TopItemsCard } from "./cards/TopItemsCard";
import { DurationCard, TrendCard } from "./cards/TrendCards";
import { WeekdayCard } from "./cards/WeekdayCard";
import { YearCard } from "./cards/YearCard";

interface StatisticsCardsProps {
  statistics: Statistics;
  today: DayKey;
}

export function StatisticsCards({ statistics, today }: StatisticsCardsProps): ReactElement {
  const { period, days, items } = statistics;
  // The cards below the first screenful mount in a background render, after the first paint.
  const isFullyMounted = useDeferredValue(true, false);

  function openRecords(filter: HistoryFilter): void {
    openFilteredRecords(period.kind === "all" ? filter : { ...filter, period });
  }

  return (
    <>
      <SummaryCards summary={statistics} />
      <TrendCard statistics={statistics} today={today} />
      {days && <YearCard days={days} period={period} today={today} />}
      <ProtectionCard statistics={statistics} onOpenRecords={openRecords} />
      {isFullyMounted && (
        <>
          <PartnerCard statistics={statistics} onOpenRecords={openRecords} />
          {TOP_ITEM_KINDS.map((kind) => (
            <TopItemsCard
              key={kind}
              kind={kind}
              items={items.filter((item) => item.kind === kind)}
              onOpenRecords={openRecords}
            />
          ))}
          {period.kind !== "week" && <WeekdayCard weekdayCounts={statistics.weekdayCounts} />}
          <TimeOfDayCard hourCounts={statistics.hourCounts} />
          <DurationCard statistics={statistics} />
        </>
      )}
    </>
  );
}
