import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { FadeIn } from "../../components/FadeIn";
import { QueryView } from "../../components/QueryView";
import { RecordCard } from "../../components/RecordCard";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { getDayRecords } from "../../db/repositories/calendar";
import { type DayKey, getDayStart } from "../../domain/dates";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";

export function DayRecords({ day }: { day: DayKey }): ReactElement {
  const { t, formatDate } = useI18n();
  const query = useDiaryQuery(["dayRecords", day], (database) => getDayRecords(database, day));
  const count = query.data?.length ?? 0;

  return (
    <Section
      title={formatDate(getDayStart(day), "weekdayDayMonth")}
      detail={count > 0 ? t("common.recordCount", { count }) : undefined}
    >
      <QueryView query={query} skeletonHeights={[72]}>
        {(records) =>
          records.length === 0 ? (
            <Text variant="label" color="textMuted" align="center" style={styles.emptyDay}>
              {t("calendar.emptyDay")}
            </Text>
          ) : (
            records.map((record) => (
              <FadeIn key={record.id}>
                <RecordCard
                  record={record}
                  onPress={() => router.navigate(`/record/${record.id}`)}
                />
              </FadeIn>
            ))
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyDay: { paddingVertical: spacing.xxl },
});
