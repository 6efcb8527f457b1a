import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import type { ReactElement } from "react";

import type { DateTimePickerProps } from "../../src/services/dateTimePicker";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximumDate, colorScheme, accentColor } = props;
  const valueFormat = VALUE_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, valueFormat)}
      max={maximumDate && format(maximumDate, valueFormat)}
      onChange={({ target }) =>
        target.value && props.onChange(parse(target.value, valueFormat, value))
      }
      style={{
        background: "transparent",
        border: `1px solid ${accentColor}`,
        borderRadius: 16,
        colorScheme,
        font: "16px Geist-Regular",
        padding: 12,
      }}
    />
  );
}
