import NativeDateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";

import type { DateTimePickerProps } from "../dateTimePicker";

export function DeviceDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  languageTag,
  uses24HourClock,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      // The picker keeps its intrinsic width, which can exceed the card's padding.
      style={{ alignSelf: "center" }}
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      // UIDatePicker has no 24-hour property; it reads the hour cycle from the locale identifier.
      locale={`${languageTag}@hours=${uses24HourClock ? "h23" : "h12"}`}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
