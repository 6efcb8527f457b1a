import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import type { DateTimePickerProps } from "../dateTimePicker";

function dismissDialog(mode: DateTimePickerProps["mode"]): void {
  // The call rejects when the activity is gone, and the dialog with it.
  DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
}

/** Uses the imperative API: the library's component reopens the dialog when a callback changes. */
export function DeviceDateTimePicker({
  mode,
  value,
  maximumDate,
  uses24HourClock,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const getDialogOptions = useEffectEvent(() => ({
    value,
    maximumDate,
    is24Hour: uses24HourClock,
  }));
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) onChange(date);
    onDismiss();
  });

  useEffect(() => {
    let isOpen = true;

    function closeDialog(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(null),
      onError: () => closeDialog(null),
    });
    // The dialog is a separate window, so it would stay above the lock screen.
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "background") return;
      dismissDialog(mode);
      closeDialog(null);
    });

    return () => {
      subscription.remove();
      if (isOpen) dismissDialog(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}
