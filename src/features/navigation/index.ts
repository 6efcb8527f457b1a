export { DiaryNavigator } from "./DiaryNavigator";
export { NotFoundScreen } from "./NotFoundScreen";
export { RootNavigator } from "./RootNavigator";
export { TabNavigator } from "./TabNavigator";
