export { LanguageScreen } from "./LanguageScreen";
export { SettingsScreen } from "./SettingsScreen";
export { ThemeScreen } from "./ThemeScreen";
