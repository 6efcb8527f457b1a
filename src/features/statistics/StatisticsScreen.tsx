import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "../../components/Chip";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { TitleHeader } from "../../components/ScreenHeader";
import { toDayKey } from "../../domain/dates";
import { useFirstRecordStart } from "../../hooks/useFirstRecordStart";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useToday } from "../../hooks/useToday";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { MembershipPrompt } from "./MembershipPrompt";
import { PeriodKindControl } from "./PeriodKindControl";
import { PeriodPager } from "./PeriodPager";
import { PeriodStatistics, SKELETON_HEIGHTS } from "./PeriodStatistics";
import { usePeriodSelection } from "./usePeriodSelection";

export function StatisticsScreen(): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const isMember = useMembershipAccess();
  const firstRecordQuery = useFirstRecordStart();
  const firstRecordDay = firstRecordQuery.data ? toDayKey(new Date(firstRecordQuery.data)) : null;
  const selection = usePeriodSelection(today, firstRecordDay);
  const { period, hasNext, showCurrent } = selection;
  const isWeek = period.kind === "week";
  const hasAccess = isMember || (isWeek && !hasNext);

  return (
    <Screen hasTabBar>
      <View style={styles.controls}>
        <TitleHeader title={t("common.tabs.statistics")}>
          {hasAccess && hasNext && (
            <Chip label={t("common.today")} onPress={() => showCurrent(period.kind)} />
          )}
        </TitleHeader>
        <PeriodKindControl kind={period.kind} isMember={isMember} onSelect={showCurrent} />
        {(hasAccess || isWeek) && (
          <PeriodPager selection={selection} today={today} firstRecordDay={firstRecordDay} />
        )}
      </View>
      {hasAccess ? (
        <QueryView query={firstRecordQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(firstRecordStart) => (
            <PeriodStatistics
              period={period}
              today={today}
              isDiaryEmpty={firstRecordStart === null}
            />
          )}
        </QueryView>
      ) : (
        <MembershipPrompt kind={period.kind} onShowCurrentWeek={() => showCurrent("week")} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.sm },
});
