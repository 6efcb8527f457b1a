import type { I18n } from "../../i18n";

export interface ChartValue {
  label: string;
  value: string;
}

export function formatChartValue({ t }: I18n, { label, value }: ChartValue): string {
  return t("statistics.chart.value", { label, value });
}

/** Returns a chart's text equivalent: its title, followed by each of its values. */
export function describeChart(i18n: I18n, title: string, values: ChartValue[]): string {
  return i18n.t("statistics.chart.description", {
    title,
    values: values
      .map((value) => formatChartValue(i18n, value))
      .join(i18n.t("statistics.chart.valueSeparator")),
  });
}

/** Joins the parts of an accessible name, and skips the absent ones. */
export function joinLabelParts({ t }: I18n, ...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(t("common.listSeparator"));
}

export function describeAverageRating(i18n: I18n, averageRating: number | null): string | null {
  if (averageRating === null) return null;
  return i18n.t("statistics.averageRating", { rating: i18n.formatNumber(averageRating, 1) });
}
