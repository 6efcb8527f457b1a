import type { ColorSchemePreference } from "../domain/settings";

export interface SystemAppearance {
  /** Makes system-drawn parts, such as dialogs and the navigation bar, follow `preference`. */
  setColorScheme(preference: ColorSchemePreference): void;
}
