import Constants from "expo-constants";

import { createDeviceCrypto } from "../../src/services/device/crypto";
import type { BaseServices } from "../applyParameters";
import { createFakeHaptics } from "../fakes/haptics";
import { createFakeScreenPrivacy } from "../fakes/screenPrivacy";
import { createFakeSecretStorage } from "../fakes/secretStorage";
import { createBrowserAppLifecycle } from "./appLifecycle";
import { createBrowserDatabaseStorage } from "./databaseStorage";
import { BrowserDateTimePicker } from "./DateTimePicker";
import { createBrowserFileTransfer } from "./fileTransfer";
import { getBrowserLocale } from "./locale";

export function createBrowserServices(): BaseServices {
  return {
    appInfo: {
      appVersion: String(Constants.expoConfig?.version),
      systemVersion: "Browser preview",
      feedbackAddress: String(Constants.expoConfig?.extra?.feedbackAddress),
    },
    appLifecycle: createBrowserAppLifecycle(),
    // timeOrigin keeps the uptime growing across reloads, as a phone's does across restarts.
    clock: {
      getNow: () => new Date(),
      getUptimeMs: () => performance.timeOrigin + performance.now(),
    },
    crypto: createDeviceCrypto(),
    databaseStorage: createBrowserDatabaseStorage(),
    DateTimePicker: BrowserDateTimePicker,
    fileTransfer: createBrowserFileTransfer(),
    haptics: createFakeHaptics(),
    localization: { getDeviceLocale: getBrowserLocale },
    // The preview has no mail account, so it shows the address instead.
    mailComposer: { composeMail: () => Promise.resolve(false) },
    screenPrivacy: createFakeScreenPrivacy(),
    secretStorage: createFakeSecretStorage(localStorage),
    // The preview has no system-drawn parts.
    systemAppearance: { setColorScheme: () => undefined },
  };
}
