export const THEME_NAMES = ["rose", "graphite", "clay", "plum", "ocean", "sage"] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const COLOR_SCHEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

export const LANGUAGES = ["en", "de", "es", "fr", "pt-BR", "ru", "ja", "zh-Hans"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCK_DELAYS_SECONDS = [0, 30, 60, 300] as const;
export type LockDelaySeconds = (typeof LOCK_DELAYS_SECONDS)[number];

export interface Settings {
  ageConfirmed: boolean;
  language: Language | "system";
  theme: ThemeName;
  colorScheme: ColorSchemePreference;
  lockEnabled: boolean;
  /** Where the lock is offered next: after the age gate, as a calendar card, or nowhere. */
  lockOffer: "onboarding" | "reminder" | "finished";
  lockAfterSeconds: LockDelaySeconds;
  biometricsEnabled: boolean;
  /** From `Biometrics.createEnrollmentToken`, taken when biometrics were turned on. */
  enrollmentToken: string | null;
  failedAttempts: number;
  lockoutUntil: string | null;
  /** The uptime at which the current cooldown started. */
  lockoutStartUptimeMs: number | null;
  lastExportedAt: string | null;
  exportReminderDismissedAt: string | null;
}

export const DEFAULT_THEME: ThemeName = "rose";

export function isPremiumTheme(theme: ThemeName): boolean {
  return theme !== "rose" && theme !== "graphite";
}

/** Returns the theme to show. The stored choice is kept, so it returns on renewal. */
export function getEffectiveTheme(storedTheme: ThemeName, isMember: boolean): ThemeName {
  return isPremiumTheme(storedTheme) && !isMember ? DEFAULT_THEME : storedTheme;
}
