import { preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "../screenPrivacy";

let requestCount = 0;

async function protectWindow(): Promise<void> {
  // On iOS the app's own overlay covers the app switcher snapshot.
  if (Platform.OS !== "android") return;
  // expo-screen-capture skips a repeated key, which would leave a recreated activity unprotected.
  requestCount += 1;
  await preventScreenCaptureAsync(`window-${requestCount}`);
}

export function createDeviceScreenPrivacy(): ScreenPrivacy {
  return { protectWindow };
}
