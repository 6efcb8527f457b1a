import { THEME_NAMES, type ThemeName } from "../domain/settings";
import palettes from "./palettes.json";

export type ColorScheme = "light" | "dark";

type Palette = typeof palettes.rose.light;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette & { scrim: string };
  floatingShadow: string;
}

/** The roles that hold a single color. */
export type ColorRole = Exclude<keyof Theme["colors"], "rating" | "chart">;

export type ThemeKey = `${ThemeName}-${ColorScheme}`;

function createTheme(name: ThemeName, colorScheme: ColorScheme): Theme {
  const isDark = colorScheme === "dark";
  return {
    colorScheme,
    colors: { ...palettes[name][colorScheme], scrim: isDark ? "#00000099" : "#15110f66" },
    floatingShadow: `0 8px 24px ${isDark ? "#00000066" : "#15110f1a"}`,
  };
}

export const themes = Object.fromEntries(
  THEME_NAMES.flatMap((name) => [
    [`${name}-light`, createTheme(name, "light")],
    [`${name}-dark`, createTheme(name, "dark")],
  ]),
) as Record<ThemeKey, Theme>;

/** Returns the color of the nearest whole rating, or the muted color when there is no rating. */
export function getRatingColor(theme: Theme, rating: number | null): string {
  return theme.colors.rating[Math.round(rating ?? 0) - 1] ?? theme.colors.textMuted;
}
