import type { ReactElement } from "react";

import { type DayKey, toDayKey } from "../../../domain/dates";
import { BUCKET_UNITS } from "../../../domain/period";
import type { Bucket, Statistics } from "../../../domain/statistics";
import { type I18n, useI18n } from "../../../i18n";
import { TrendLine, type TrendPoint } from "../charts/TrendLine";
import { joinLabelParts } from "../chartText";
import { ChartCard } from "./ChartCard";

const MAX_YEAR_LABEL_COUNT = 5;

function createPoints(
  { formatDate, formatNumber }: I18n,
  { period, buckets }: Statistics,
  getValue: (bucket: Bucket) => number | null,
  formatValue: (value: number) => string,
): TrendPoint[] {
  function getLabels(start: Date, index: number): [axisLabel: string, label: string] {
    switch (period.kind) {
      case "week":
        return [formatDate(start, "weekdayNarrow"), formatDate(start, "weekdayDayMonthShort")];
      case "month":
        return [
          index % 7 === 0 ? formatNumber(index + 1) : "",
          formatDate(start, "weekdayDayMonthShort"),
        ];
      case "year":
        // Twelve Japanese or Chinese labels such as "10月" would overlap, so they keep only the number.
        return [formatDate(start, "monthNarrow").replace("月", ""), formatDate(start, "month")];
      case "all": {
        const year = String(start.getFullYear());
        const interval = Math.ceil(buckets.length / MAX_YEAR_LABEL_COUNT);
        return [(buckets.length - 1 - index) % interval === 0 ? year : "", year];
      }
    }
  }

  return buckets.map((bucket, index) => {
    const [axisLabel, label] = getLabels(bucket.start, index);
    const value = getValue(bucket);
    return { axisLabel, value, text: { label, value: formatValue(value ?? 0) } };
  });
}

export function TrendCard({
  statistics,
  today,
}: {
  statistics: Statistics;
  today: DayKey;
}): ReactElement {
  const i18n = useI18n();
  const title = i18n.t("statistics.trend.title");
  const unit = i18n.t(`statistics.trend.unit.${BUCKET_UNITS[statistics.period.kind]}`);
  const points = createPoints(
    i18n,
    statistics,
    ({ start, recordCount }) => (recordCount === 0 && toDayKey(start) > today ? null : recordCount),
    (count) => i18n.t("common.recordCount", { count }),
  );
  return (
    <ChartCard title={title} detail={unit}>
      <TrendLine title={joinLabelParts(i18n, title, unit)} points={points} seriesIndex={0} />
    </ChartCard>
  );
}

/** Left out for a single point, which would only repeat the period's average. */
export function DurationCard({ statistics }: { statistics: Statistics }): ReactElement | null {
  const i18n = useI18n();
  if (statistics.buckets.filter(({ recordCount }) => recordCount > 0).length < 2) return null;

  const title = i18n.t("statistics.duration.title");
  const unit = i18n.t(`statistics.duration.unit.${BUCKET_UNITS[statistics.period.kind]}`);
  const points = createPoints(
    i18n,
    statistics,
    ({ averageDurationMin }) => averageDurationMin,
    (count) => i18n.t("common.minutes", { count }),
  );
  return (
    <ChartCard title={title} detail={unit}>
      <TrendLine title={joinLabelParts(i18n, title, unit)} points={points} seriesIndex={2} />
    </ChartCard>
  );
}
