import { Appearance } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { type Theme, type ThemeKey, themes } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Record<ThemeKey, Theme> {}
}

// In the browser a stylesheet sees theme values as CSS variables, so it cannot compute with them.
// Derive such values from `useUnistyles` and pass them to a dynamic style.
StyleSheet.configure({
  themes,
  // The stored theme is unknown until the database opens; this one matches the splash screen.
  settings: { initialTheme: Appearance.getColorScheme() === "dark" ? "rose-dark" : "rose-light" },
});
