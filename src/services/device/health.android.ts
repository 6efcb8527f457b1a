import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";

import { MINUTE_MS } from "../../domain/dates";
import type { Health, HealthPermission, HealthSamples, PermissionState } from "../health";

const RECORD_TYPES = ["HeartRate", "ActiveCaloriesBurned"] as const;
type HealthRecordType = (typeof RECORD_TYPES)[number];

/** A heart rate record is a series, and the time filter tests only the start of the series. */
const SERIES_LOOKBACK_MS = 24 * 60 * MINUTE_MS;

/** Resolves `false` when Health Connect is missing or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
}

async function listReadableTypes(): Promise<HealthRecordType[]> {
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === "read" && recordType === type),
  );
}

/** A partial grant counts as access. */
async function hasReadAccess(): Promise<boolean> {
  return (await listReadableTypes()).length > 0;
}

async function readHeartRates(from: Date, to: Date): Promise<number[]> {
  const startTime = new Date(from.getTime() - SERIES_LOOKBACK_MS).toISOString();
  const heartRates: number[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords("HeartRate", {
      timeRangeFilter: { operator: "between", startTime, endTime: to.toISOString() },
      pageToken,
    });
    for (const sample of page.records.flatMap((record) => record.samples)) {
      const time = new Date(sample.time);
      if (time >= from && time < to) heartRates.push(sample.beatsPerMinute);
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return heartRates;
}

/** The aggregate removes the overlap between phone and watch, which raw records would contain. */
async function readActiveEnergies(from: Date, to: Date): Promise<number[]> {
  const { ACTIVE_CALORIES_TOTAL: energy, dataOrigins } = await aggregateRecord({
    recordType: "ActiveCaloriesBurned",
    timeRangeFilter: {
      operator: "between",
      startTime: from.toISOString(),
      endTime: to.toISOString(),
    },
  });
  const hasData = energy.inKilocalories > 0 || dataOrigins.length > 0;
  return hasData ? [energy.inKilocalories] : [];
}

async function readSamples(from: Date, to: Date): Promise<HealthSamples> {
  if (!(await initializeClient())) throw new Error("Health Connect is unavailable");
  const readableTypes = await listReadableTypes();
  const [heartRates, activeEnergies] = await Promise.all([
    readableTypes.includes("HeartRate") ? readHeartRates(from, to) : [],
    readableTypes.includes("ActiveCaloriesBurned") ? readActiveEnergies(from, to) : [],
  ]);
  return { heartRates, activeEnergies };
}

async function openPermissionSettings(): Promise<void> {
  // Without Health Connect no activity handles the intent, and the native call throws.
  if (await initializeClient()) openHealthConnectSettings();
}

export function createDeviceHealth(): Health {
  // Health Connect does not distinguish a denied permission from one that was never requested.
  let hasRequested = false;
  let activeRequest: Promise<HealthPermission> | null = null;

  async function getPermission(): Promise<PermissionState> {
    if (!(await initializeClient())) return "unavailable";
    if (await hasReadAccess()) return "granted";
    return hasRequested ? "denied" : "notRequested";
  }

  async function promptForAccess(): Promise<HealthPermission> {
    const permission = await getPermission();
    if (permission === "unavailable" || permission === "granted") return permission;
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: "read", recordType })));
    hasRequested = true;
    return (await hasReadAccess()) ? "granted" : "denied";
  }

  /** The library delivers all dialog results through one channel, so requests must not overlap. */
  function requestRead(): Promise<HealthPermission> {
    activeRequest ??= promptForAccess().finally(() => {
      activeRequest = null;
    });
    return activeRequest;
  }

  return { getPermission, requestRead, readSamples, openPermissionSettings };
}
