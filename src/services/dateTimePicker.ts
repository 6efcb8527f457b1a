import type { ComponentType } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: "light" | "dark";
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when a picker in its own window (Android) closes. The caller then unmounts it. */
  onDismiss: () => void;
}

/** Shown while mounted: inline on iOS, as a system dialog on Android. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
