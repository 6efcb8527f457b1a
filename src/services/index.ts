import type { AppInfo } from "./appInfo";
import type { AppLifecycle } from "./appLifecycle";
import type { Billing } from "./billing";
import type { Biometrics } from "./biometrics";
import type { Clock } from "./clock";
import type { CryptoService } from "./crypto";
import type { DatabaseStorage } from "./databaseStorage";
import type { DateTimePickerComponent } from "./dateTimePicker";
import type { FileTransfer } from "./fileTransfer";
import type { Haptics } from "./haptics";
import type { Health } from "./health";
import type { Localization } from "./localization";
import type { MailComposer } from "./mailComposer";
import type { ScreenPrivacy } from "./screenPrivacy";
import type { SecretStorage } from "./secretStorage";
import type { SystemAppearance } from "./systemAppearance";

/** Every device capability that the app uses. The entry point passes the implementations. */
export interface Services {
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  crypto: CryptoService;
  databaseStorage: DatabaseStorage;
  DateTimePicker: DateTimePickerComponent;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  health: Health;
  localization: Localization;
  mailComposer: MailComposer;
  screenPrivacy: ScreenPrivacy;
  secretStorage: SecretStorage;
  systemAppearance: SystemAppearance;
}
