import { useState } from "react";

import { type DayKey, shiftDay } from "../../domain/dates";
import { getAllTimePeriod, getPeriod, type Period, type PeriodKind } from "../../domain/period";
import { useI18n } from "../../i18n";

export interface PeriodSelection {
  period: Period;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Selects the period of `kind` that contains today. */
  showCurrent: (kind: PeriodKind) => void;
  showPrevious: () => void;
  showNext: () => void;
}

/** Holds the selected period, which stays between `firstRecordDay` and `today`. */
export function usePeriodSelection(today: DayKey, firstRecordDay: DayKey | null): PeriodSelection {
  const { firstWeekday } = useI18n();
  const [kind, setKind] = useState<PeriodKind>("week");
  // A day of the selected period. `null` selects the current period, also after midnight.
  const [anchorDay, setAnchorDay] = useState<DayKey | null>(null);

  const minDay = firstRecordDay !== null && firstRecordDay < today ? firstRecordDay : today;

  function getPeriodOfDay(day: DayKey): Period {
    if (kind === "all") return getAllTimePeriod(minDay, today);
    if (day < minDay) return getPeriod(kind, minDay, firstWeekday);
    return getPeriod(kind, day > today ? today : day, firstWeekday);
  }

  function showDay(day: DayKey): void {
    setAnchorDay(getPeriodOfDay(day).lastDay < today ? day : null);
  }

  const period = getPeriodOfDay(anchorDay ?? today);
  return {
    period,
    hasPrevious: period.firstDay > minDay,
    hasNext: period.lastDay < today,
    showCurrent(selectedKind) {
      setKind(selectedKind);
      setAnchorDay(null);
    },
    showPrevious: () => showDay(shiftDay(period.firstDay, -1)),
    showNext: () => showDay(shiftDay(period.lastDay, 1)),
  };
}
