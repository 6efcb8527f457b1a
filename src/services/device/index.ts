import type { Services } from "..";
import { createDeviceAppInfo } from "./appInfo";
import { createDeviceAppLifecycle } from "./appLifecycle";
import { createDeviceBilling } from "./billing";
import { createDeviceBiometrics } from "./biometrics";
import { createDeviceClock } from "./clock";
import { createDeviceCrypto } from "./crypto";
import { createDeviceDatabaseStorage } from "./databaseStorage";
import { DeviceDateTimePicker } from "./DateTimePicker";
import { createDeviceFileTransfer } from "./fileTransfer";
import { createDeviceHaptics } from "./haptics";
import { createDeviceHealth } from "./health";
import { createDeviceLocalization } from "./localization";
import { createDeviceMailComposer } from "./mailComposer";
import { createDeviceScreenPrivacy } from "./screenPrivacy";
import { createDeviceSecretStorage } from "./secretStorage";
import { createDeviceSystemAppearance } from "./systemAppearance";

/** `storageName` names the database directory and prefixes the secrets. */
export function createDeviceServices(storageName: string): Services {
  return {
    appInfo: createDeviceAppInfo(),
    appLifecycle: createDeviceAppLifecycle(),
    billing: createDeviceBilling(),
    biometrics: createDeviceBiometrics(),
    clock: createDeviceClock(),
    crypto: createDeviceCrypto(),
    databaseStorage: createDeviceDatabaseStorage(storageName),
    DateTimePicker: DeviceDateTimePicker,
    fileTransfer: createDeviceFileTransfer(),
    haptics: createDeviceHaptics(),
    health: createDeviceHealth(),
    localization: createDeviceLocalization(),
    mailComposer: createDeviceMailComposer(),
    screenPrivacy: createDeviceScreenPrivacy(),
    secretStorage: createDeviceSecretStorage(storageName),
    systemAppearance: createDeviceSystemAppearance(),
  };
}
