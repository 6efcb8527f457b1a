import type { Settings } from "../../domain/settings";
import type { Database, SqlReader } from "../database";

const COLUMN_NAMES: Record<keyof Settings, string> = {
  ageConfirmed: "age_confirmed",
  language: "language",
  theme: "theme",
  colorScheme: "color_scheme",
  lockEnabled: "lock_enabled",
  lockOffer: "lock_offer",
  lockAfterSeconds: "lock_after_seconds",
  biometricsEnabled: "biometrics_enabled",
  enrollmentToken: "enrollment_token",
  failedAttempts: "failed_attempts",
  lockoutUntil: "lockout_until",
  lockoutStartUptimeMs: "lockout_start_uptime_ms",
  lastExportedAt: "last_exported_at",
  exportReminderDismissedAt: "export_reminder_dismissed_at",
};

const SELECTED_COLUMNS = Object.entries(COLUMN_NAMES)
  .map(([property, column]) => `${column} AS ${property}`)
  .join(", ");

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

export async function getSettings(reader: SqlReader): Promise<Settings> {
  const row = await reader.getFirst<SettingsRow>(`SELECT ${SELECTED_COLUMNS} FROM settings`);
  if (!row) throw new Error("The settings table has no row.");
  return {
    ...row,
    ageConfirmed: row.ageConfirmed === 1,
    lockEnabled: row.lockEnabled === 1,
    biometricsEnabled: row.biometricsEnabled === 1,
  };
}

export async function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const assignments = Object.keys(changes).map(
    (property) => `${COLUMN_NAMES[property as keyof Settings]} = ?`,
  );
  const values = Object.values(changes).map((value) =>
    typeof value === "boolean" ? Number(value) : value,
  );
  await database.runTransaction((transaction) =>
    transaction.run(`UPDATE settings SET ${assignments.join(", ")}`, values),
  );
}
