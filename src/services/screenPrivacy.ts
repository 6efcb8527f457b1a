export interface ScreenPrivacy {
  /** Sets FLAG_SECURE on Android. Call it whenever the root mounts: the flag is per activity. */
  protectWindow(): Promise<void>;
}
