export { DiaryNavigator as default } from "../../features/navigation";

// Keeps the tabs under a screen that a link opened.
export const unstable_settings = { anchor: "(tabs)" };
