import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { type DayKey, shiftDay } from "../../domain/dates";
import type { PeriodKind } from "../../domain/period";
import type { DaySummary } from "../../domain/record";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { YearGrid } from "./charts/YearGrid";

/** In a shorter window the picture would push the buttons under the tab bar. */
const MIN_HEIGHT_FOR_PICTURE = 640;
const DECORATIVE_YEAR = "2001";
const DECORATIVE_RATINGS = [4, 5, 3, 4, 5, 2, 4, 3, 5, 4, 1];
/** Irregular intervals, so that the dots form no visible pattern. */
const DECORATIVE_DAY_GAPS = [3, 1, 5, 2, 7, 1, 1, 4, 2, 6, 3, 1, 8, 2, 4, 1, 5];

/** Returns a fixed picture that does not depend on the diary. */
function createDecorativeDays(): Record<DayKey, DaySummary> {
  const days: Record<DayKey, DaySummary> = {};
  let day = `${DECORATIVE_YEAR}-01-01`;
  for (let index = 0; day.startsWith(DECORATIVE_YEAR); index += 1) {
    const averageRating = DECORATIVE_RATINGS[index % DECORATIVE_RATINGS.length] ?? null;
    days[day] = { recordCount: 1, averageRating };
    day = shiftDay(day, DECORATIVE_DAY_GAPS[index % DECORATIVE_DAY_GAPS.length] ?? 1);
  }
  return days;
}

interface MembershipPromptProps {
  kind: PeriodKind;
  onShowCurrentWeek: () => void;
}

export function MembershipPrompt({ kind, onShowCurrentWeek }: MembershipPromptProps): ReactElement {
  const { t } = useI18n();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  return (
    <Card>
      {hasPicture && (
        <View style={styles.picture}>
          <YearGrid year={DECORATIVE_YEAR} days={createDecorativeDays()} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {t(`statistics.prompt.title.${kind}`)}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {t("statistics.prompt.message")}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t("statistics.prompt.seeMembership")}
          onPress={() => router.navigate("/membership")}
        />
        <Button
          variant="text"
          label={t("statistics.prompt.backToWeek")}
          onPress={onShowCurrentWeek}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { opacity: 0.6, paddingTop: spacing.sm },
  text: { gap: spacing.xs, padding: spacing.md },
  actions: { gap: spacing.xs },
});
