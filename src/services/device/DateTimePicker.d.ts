import type { DateTimePickerComponent } from "../dateTimePicker";

/** Implemented by `DateTimePicker.ios.tsx` and `DateTimePicker.android.ts`. */
export declare const DeviceDateTimePicker: DateTimePickerComponent;
