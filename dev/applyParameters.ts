import { openDatabase } from "../src/db/openDatabase";
import { cacheEntitlement } from "../src/db/repositories/entitlement";
import { saveSettings } from "../src/db/repositories/settings";
import { getDayStart, toDayKey } from "../src/domain/dates";
import type { Services } from "../src/services";
import { createFakeBilling } from "./fakes/billing";
import { createFakeBiometrics } from "./fakes/biometrics";
import { createFakeHealth } from "./fakes/health";
import {
  type KeyValueStorage,
  loadParameters,
  type PreviewParameters,
  saveParameters,
} from "./previewParameters";
import { createSampleDiary, writeDiary } from "./sample/sampleDiary";

/** The services that do not depend on the preview parameters. */
export type BaseServices = Omit<Services, "billing" | "biometrics" | "health">;

const DIARY_SIZES = {
  sample: { recordCount: 320, dayCount: 730 },
  large: { recordCount: 10_000, dayCount: 3650 },
};

/** Since then, the large diary has enough records for the backup reminder and the sample does not. */
const DAYS_SINCE_EXPORT = 20;

/** Adds the switchable fakes, and seeds the diary and the membership if their parameter changed. */
export async function applyParameters(
  baseServices: BaseServices,
  storage: KeyValueStorage,
  parameters: PreviewParameters,
): Promise<Services> {
  const { clock, databaseStorage } = baseServices;
  const { data, membership } = parameters;
  const billing = createFakeBilling({ mode: parameters.billing, clock, storage });
  const previousParameters = loadParameters(storage);
  const isDataChanged = data !== "stored" && data !== previousParameters.data;

  if (isDataChanged || membership !== previousParameters.membership) {
    if (isDataChanged) await databaseStorage.writeDeletionMarker();
    const database = await openDatabase(baseServices);
    if (isDataChanged) await saveSettings(database, { ageConfirmed: true, lockOffer: "finished" });
    if (isDataChanged && data !== "empty") {
      await writeDiary(database, createSampleDiary({ ...DIARY_SIZES[data], now: clock.getNow() }));
      const exportDate = getDayStart(toDayKey(clock.getNow()), -DAYS_SINCE_EXPORT);
      await saveSettings(database, { lastExportedAt: exportDate.toISOString() });
    }
    await cacheEntitlement(database, billing.setMembership(membership));
    await database.close();
  }
  saveParameters(storage, parameters);

  return {
    ...baseServices,
    billing,
    biometrics: createFakeBiometrics(parameters.biometrics),
    health: createFakeHealth(parameters.health),
  };
}
