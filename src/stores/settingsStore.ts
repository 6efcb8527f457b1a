import { createStore, type StoreApi } from "zustand";

import type { Database } from "../db/database";
import { saveSettings } from "../db/repositories/settings";
import type { Settings } from "../domain/settings";

export interface SettingsState {
  settings: Settings;
  /** Commits `changes`, then publishes them. A failed write rejects and changes nothing. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(database: Database, initialSettings: Settings): SettingsStore {
  return createStore((setState) => ({
    settings: initialSettings,
    async updateSettings(changes) {
      await saveSettings(database, changes);
      setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
  }));
}
