export interface AppInfo {
  appVersion: string;
  /** Operating system name and version, such as "iOS 18.2". */
  systemVersion: string;
  feedbackAddress: string;
}
