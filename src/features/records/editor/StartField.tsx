import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { Chip, ChipRow } from "../../../components/Chip";
import { FieldError } from "../../../components/FieldError";
import { combineDayAndTime, getDayStart, shiftDay, toDayKey } from "../../../domain/dates";
import {
  applyStartPreset,
  setDraftDay,
  setDraftStart,
  START_PRESETS,
} from "../../../domain/recordDraft";
import { EARLIEST_START_YEAR } from "../../../domain/recordValidation";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useI18n } from "../../../i18n";
import { formatRelativeDay } from "../../../i18n/relativeDay";
import { FieldHeading } from "./FieldHeading";
import type { SectionProps } from "./useRecordForm";

type PickerMode = "date" | "time";

export function StartField({ draft, errors, updateDraft }: SectionProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { theme } = useUnistyles();
  const { clock, DateTimePicker } = useServices();
  const today = useToday();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const start = new Date(draft.startAt);
  const day = toDayKey(start);
  const valueLabels = { date: formatRelativeDay(i18n, day, today), time: i18n.formatTime(start) };

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  function applyPickedValue(value: Date): void {
    updateDraft((current) =>
      pickerMode === "date"
        ? setDraftDay(current, toDayKey(value))
        : setDraftStart(current, combineDayAndTime(day, value)),
    );
  }

  return (
    <>
      <FieldHeading icon="calendar" label={t("editor.start")}>
        <ChipRow>
          {(["date", "time"] as const).map((mode) => (
            <Chip
              key={mode}
              variant="filled"
              label={valueLabels[mode]}
              accessibilityLabel={`${t(`editor.${mode}`)}, ${valueLabels[mode]}`}
              isSelected={mode === pickerMode}
              onPress={() => togglePicker(mode)}
            />
          ))}
        </ChipRow>
      </FieldHeading>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          value={start}
          maximumDate={
            pickerMode === "date" ? new Date(getDayStart(today, 1).getTime() - 1) : undefined
          }
          accessibilityLabel={t(`editor.${pickerMode}`)}
          languageTag={i18n.languageTag}
          uses24HourClock={i18n.uses24HourClock}
          colorScheme={theme.colorScheme}
          accentColor={theme.colors.accent}
          onChange={applyPickedValue}
          onDismiss={() => setPickerMode(null)}
        />
      )}
      <FieldError
        message={
          errors.startAt &&
          t(`editor.errors.${errors.startAt}`, { year: String(EARLIEST_START_YEAR) })
        }
      />
      <ChipRow>
        {errors.startAt === "future" && day === today && (
          <Chip
            variant="filled"
            leadingIcon="arrow-path"
            label={t("editor.useYesterday")}
            onPress={() => updateDraft((current) => setDraftDay(current, shiftDay(today, -1)))}
          />
        )}
        {START_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            isFlexible
            label={t(`editor.startPreset.${preset}`)}
            isSelected={preset === draft.startPreset}
            onPress={() =>
              updateDraft((current) => applyStartPreset(current, preset, clock.getNow()))
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
