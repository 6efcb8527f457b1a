import { type ReactElement, useState } from "react";

import { Chip } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { ReadError } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { TitleHeader } from "../../components/ScreenHeader";
import { getDaySummaries } from "../../db/repositories/calendar";
import {
  getMonthOfDay,
  getMonthRange,
  getMonthStart,
  getYearOfDay,
  type MonthKey,
} from "../../domain/dates";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { useFirstRecordStart } from "../../hooks/useFirstRecordStart";
import { useSelectDay, useSelectedDay } from "../../hooks/useSelectedDay";
import { useSession } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { useI18n } from "../../i18n";
import { BackupReminderCard } from "../backup";
import { LockOfferCard } from "../lock";
import { StartTimerButton, TimerBar } from "../timer";
import { DayRecords } from "./DayRecords";
import { EmptyDiary } from "./EmptyDiary";
import { MonthCard } from "./MonthCard";
import { MonthSheet } from "./MonthSheet";

export function CalendarScreen(): ReactElement {
  const { t, formatDate } = useI18n();
  const { queryClient } = useSession();
  const today = useToday();
  const selectedDay = useSelectedDay() ?? today;
  const selectDay = useSelectDay();
  const firstRecordQuery = useFirstRecordStart();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const month = getMonthOfDay(selectedDay);
  const currentMonth = getMonthOfDay(today);
  const summariesQuery = useDiaryQuery(["daySummaries", month], (database) =>
    getDaySummaries(database, getMonthRange(month)),
  );

  function showMonth(targetMonth: MonthKey): void {
    selectDay(targetMonth < currentMonth ? `${targetMonth}-01` : today);
  }

  const header = (
    <TitleHeader
      title={formatDate(getMonthStart(month), "month")}
      detail={getYearOfDay(selectedDay)}
    >
      {month === currentMonth ? (
        <StartTimerButton />
      ) : (
        <Chip label={t("common.today")} onPress={() => selectDay(today)} />
      )}
      <IconButton
        icon="calendar-days"
        label={t("calendar.chooseMonth")}
        onPress={() => setIsMonthSheetOpen(true)}
      />
    </TitleHeader>
  );

  return (
    <Screen header={header} hasTabBar>
      <TimerBar />
      <BackupReminderCard />
      {firstRecordQuery.isError || summariesQuery.isError ? (
        <ReadError onRetry={() => void queryClient.refetchQueries({ type: "active" })} />
      ) : (
        <>
          <MonthCard
            today={today}
            selectedDay={selectedDay}
            summaries={summariesQuery.data}
            onSelectDay={selectDay}
            onShowMonth={showMonth}
          />
          {firstRecordQuery.data === null ? (
            <EmptyDiary day={selectedDay} />
          ) : (
            <DayRecords day={selectedDay} />
          )}
        </>
      )}
      <LockOfferCard />
      <MonthSheet
        isOpen={isMonthSheetOpen}
        selectedMonth={month}
        currentMonth={currentMonth}
        onSelect={showMonth}
        onClose={() => setIsMonthSheetOpen(false)}
      />
    </Screen>
  );
}
