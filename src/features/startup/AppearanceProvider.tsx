import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import type { Settings } from "../../domain/settings";
import { useServices } from "../../hooks/useServices";
import { createI18n, I18nContext } from "../../i18n";
import { type ThemeKey, themes } from "../../styles/themes";
import { useDeviceLocale } from "./useDeviceLocale";

interface AppearanceProviderProps extends Pick<Settings, "language" | "theme" | "colorScheme"> {
  children: ReactNode;
}

/** Applies the theme and provides the language. */
export function AppearanceProvider({
  language,
  theme,
  colorScheme,
  children,
}: AppearanceProviderProps): ReactElement {
  const { systemAppearance } = useServices();
  const deviceLocale = useDeviceLocale();
  const i18n = useMemo(() => createI18n(language, deviceLocale), [language, deviceLocale]);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const effectiveScheme = colorScheme === "system" ? systemScheme : colorScheme;
  const themeKey: ThemeKey = `${theme}-${effectiveScheme}`;

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeKey);
    UnistylesRuntime.setRootViewBackgroundColor(themes[themeKey].colors.background);
  }, [themeKey]);

  useLayoutEffect(
    () => systemAppearance.setColorScheme(colorScheme),
    [systemAppearance, colorScheme],
  );

  return (
    <I18nContext value={i18n}>
      <StatusBar style={effectiveScheme === "dark" ? "light" : "dark"} />
      {children}
    </I18nContext>
  );
}
