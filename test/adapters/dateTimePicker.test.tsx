import { render } from "@testing-library/react-native";

import type { DateTimePickerProps } from "../../src/services/dateTimePicker";
import { DeviceDateTimePicker as AndroidPicker } from "../../src/services/device/DateTimePicker.android";
import { DeviceDateTimePicker as IosPicker } from "../../src/services/device/DateTimePicker.ios";
import { mockAppState } from "./platform";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: inlinePicker, DateTimePickerAndroid: dialog } = jest.requireMock(
  "@react-native-community/datetimepicker",
);

const PICKED_DATE = new Date("2026-01-20T21:00:00Z");
const props: DateTimePickerProps = {
  mode: "time",
  value: new Date("2026-01-22T21:00:00Z"),
  accessibilityLabel: "Start time",
  languageTag: "en",
  uses24HourClock: true,
  colorScheme: "light",
  accentColor: "#b02651",
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

let emitAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  jest.clearAllMocks();
  dialog.dismiss.mockResolvedValue(true);
  emitAppState = mockAppState();
});

describe("iOS", () => {
  it("passes the hour cycle in the locale", () => {
    render(<IosPicker {...props} />);
    expect(inlinePicker.mock.lastCall[0].locale).toBe("en@hours=h23");
  });

  it("reports the picked value", () => {
    render(<IosPicker {...props} />);
    inlinePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});

describe("Android", () => {
  it("opens one dialog, however often it renders", () => {
    const { rerender } = render(<AndroidPicker {...props} />);
    rerender(<AndroidPicker {...props} value={new Date(props.value)} onChange={jest.fn()} />);
    expect(dialog.open.mock.calls).toMatchObject([
      [{ mode: "time", value: props.value, is24Hour: true }],
    ]);
  });

  it("reports the picked value to the latest callback and closes", () => {
    const onChange = jest.fn();
    render(<AndroidPicker {...props} />).rerender(<AndroidPicker {...props} onChange={onChange} />);
    dialog.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it.each(["onDismiss", "onError"])("closes without a value on %s", (callbackName) => {
    render(<AndroidPicker {...props} />);
    dialog.open.mock.lastCall[0][callbackName]();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("dismisses the dialog when the app enters the background", () => {
    render(<AndroidPicker {...props} />);
    emitAppState("background");
    expect(dialog.dismiss).toHaveBeenCalledWith("time");
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("dismisses the dialog on unmount", () => {
    render(<AndroidPicker {...props} />).unmount();
    expect(dialog.dismiss).toHaveBeenCalledWith("time");
  });

  it("ignores the result of a dialog that a mode change replaced", () => {
    render(<AndroidPicker {...props} />).rerender(<AndroidPicker {...props} mode="date" />);
    dialog.open.mock.calls[0][0].onDismiss();
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});
