import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppInfo } from "../appInfo";

function getSystemVersion(): string {
  // On Android, Platform.Version is the API level.
  return Platform.OS === "android"
    ? `Android ${Platform.constants.Release}`
    : `iOS ${Platform.Version}`;
}

export function createDeviceAppInfo(): AppInfo {
  const feedbackAddress: unknown = Constants.expoConfig?.extra?.feedbackAddress;
  if (typeof feedbackAddress !== "string") {
    throw new Error("extra.feedbackAddress is missing from app.config.js");
  }
  return {
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    systemVersion: getSystemVersion(),
    feedbackAddress,
  };
}
