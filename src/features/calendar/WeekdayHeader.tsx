import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../components/Text";
import { listWeekdays } from "../../domain/dates";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayHeader(): ReactElement {
  const { firstWeekday, formatWeekday } = useI18n();
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="overline"
          color="textMuted"
          align="center"
          style={styles.weekday}
        >
          {formatWeekday(weekday, "weekdayNarrow")}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: spacing.xs, paddingTop: 2 },
  weekday: { flex: 1 },
});
