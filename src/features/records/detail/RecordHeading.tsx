import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RatingHearts } from "../../../components/Rating";
import { Text } from "../../../components/Text";
import { MINUTE_MS } from "../../../domain/dates";
import type { DiaryRecord } from "../../../domain/record";
import { type I18n, useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";

/** Returns the start as its own zone showed it, or `null` when the device's zone shows the same. */
function getRecordedTime(i18n: I18n, record: DiaryRecord): string | null {
  if (record.timeZone === i18n.timeZone) return null;
  const start = new Date(record.startAt);
  try {
    const recordedTime = i18n.formatInTimeZone(start, record.timeZone);
    return recordedTime === i18n.formatInTimeZone(start, i18n.timeZone) ? null : recordedTime;
  } catch {
    // A restored record can name a zone that this device's time zone database lacks.
    return null;
  }
}

export function RecordHeading({ record }: { record: DiaryRecord }): ReactElement {
  const i18n = useI18n();
  const { t, formatDate, formatTime } = i18n;
  const start = new Date(record.startAt);
  const end = new Date(start.getTime() + record.durationMin * MINUTE_MS);
  const recordedTime = getRecordedTime(i18n, record);

  return (
    <View style={styles.heading}>
      <Text variant="overline" color="textMuted">
        {`${formatDate(start, "weekday")} · ${formatTime(start)} – ${formatTime(end)}`}
      </Text>
      <View style={styles.date}>
        <Text role="heading" variant="display">
          {formatDate(start, "dayMonth")}
        </Text>
        <Text variant="monoLarge" color="textMuted">
          {start.getFullYear()}
        </Text>
      </View>
      {record.rating && <RatingHearts rating={record.rating} size={24} />}
      {recordedTime && (
        <Text variant="label" color="textMuted">
          {t("record.recordedInZone", {
            time: recordedTime,
            zone: record.timeZone.replaceAll("_", " "),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start", gap: 6, padding: spacing.xs, paddingTop: spacing.sm },
  date: {
    alignItems: "baseline",
    columnGap: 10,
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
  },
});
