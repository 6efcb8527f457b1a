import { QueryClient } from "@tanstack/react-query";

import type { Database } from "../db/database";
import { openDatabase } from "../db/openDatabase";
import { getCachedEntitlement } from "../db/repositories/entitlement";
import { getSettings } from "../db/repositories/settings";
import type { Services } from "../services";
import { type CalendarStore, createCalendarStore } from "./calendarStore";
import { createEntitlementStore, type EntitlementStore } from "./entitlementStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";

/** Everything that is held in memory while the diary is open. */
export interface Session {
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  calendarStore: CalendarStore;
}

function createQueryClient(): QueryClient {
  // Only this process writes the database, so a result is fresh until a write invalidates it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export async function openSession(services: Services): Promise<Session> {
  // A file that cannot be removed now is removed by the next export or launch.
  services.fileTransfer.deleteTemporaryFiles().catch(() => undefined);
  const database = await openDatabase(services);
  try {
    const settings = await getSettings(database);
    const entitlement = await getCachedEntitlement(database);
    return {
      database,
      queryClient: createQueryClient(),
      settingsStore: createSettingsStore(database, settings),
      entitlementStore: createEntitlementStore(database, services.clock, entitlement),
      calendarStore: createCalendarStore(),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeSession(session: Session): Promise<void> {
  await session.database.close();
  session.queryClient.clear();
}
