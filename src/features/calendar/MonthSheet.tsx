import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getMonthStart, type MonthKey, shiftMonth } from "../../domain/dates";
import { EARLIEST_START_YEAR } from "../../domain/recordValidation";
import { useI18n } from "../../i18n";
import { corners, sizes, spacing } from "../../styles/tokens";

interface MonthPickerProps {
  selectedMonth: MonthKey;
  currentMonth: MonthKey;
  onSelect: (month: MonthKey) => void;
}

function MonthPicker({ selectedMonth, currentMonth, onSelect }: MonthPickerProps): ReactElement {
  const { t, formatDate } = useI18n();
  const [year, setYear] = useState(getMonthStart(selectedMonth).getFullYear());
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t("calendar.previousYear")}
          isDisabled={year <= EARLIEST_START_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="monoLarge">{year}</Text>
        <IconButton
          icon="chevron-right"
          label={t("calendar.nextYear")}
          isDisabled={months.includes(currentMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const isFuture = month > currentMonth;
          const enabledColor = isSelected ? "onPrimary" : "textPrimary";
          return (
            <Touchable
              key={month}
              aria-label={formatDate(getMonthStart(month), "monthYear")}
              accessibilityState={{ selected: isSelected }}
              disabled={isFuture}
              onPress={() => onSelect(month)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <Text color={isFuture ? "textDisabled" : enabledColor}>
                {formatDate(getMonthStart(month), "monthShort")}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button
        variant="secondary"
        label={t("common.today")}
        onPress={() => onSelect(currentMonth)}
      />
    </>
  );
}

interface MonthSheetProps extends MonthPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MonthSheet({
  isOpen,
  onClose,
  onSelect,
  ...months
}: MonthSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet isOpen={isOpen} title={t("calendar.chooseMonth")} onClose={onClose}>
      <MonthPicker
        {...months}
        onSelect={(month) => {
          onSelect(month);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  yearRow: { alignItems: "center", flexDirection: "row", justifyContent: "space-between" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  month: {
    ...corners.field,
    alignItems: "center",
    backgroundColor: theme.colors.surface,
    flexBasis: "30%",
    flexGrow: 1,
    justifyContent: "center",
    minHeight: sizes.listRow,
  },
  selectedMonth: { backgroundColor: theme.colors.primary },
}));
