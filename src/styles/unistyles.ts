import { StyleSheet } from "react-native-unistyles";

import { type Theme, type ThemeKey, themes } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Record<ThemeKey, Theme> {}
}

// CSS variables would replace theme values with `var()` references, which `withOpacity` cannot take.
StyleSheet.configure({ themes, settings: { initialTheme: "rose-light", CSSVars: false } });
