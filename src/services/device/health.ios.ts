import { openURL } from "expo-linking";
import { NativeModules } from "react-native";

import { MINUTE_MS } from "../../domain/dates";
import type { Health, HealthPermission, HealthSamples, PermissionState } from "../health";

type Callback<Result> = (error: { message: string } | null, result: Result) => void;

interface QueryOptions {
  startDate: string;
  endDate: string;
  /** Length of a statistics bucket in minutes. */
  period?: number;
}

interface QuantitySample {
  value: number;
  startDate: string;
}

/** The replies of react-native-health's Objective-C module, which differ from its declarations. */
interface HealthKitModule {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(options: typeof READ_ACCESS, callback: Callback<boolean>): void;
  getAuthStatus(
    options: typeof READ_ACCESS,
    callback: Callback<{ permissions: { read: number[] } }>,
  ): void;
  getHeartRateSamples(options: QueryOptions, callback: Callback<QuantitySample[]>): void;
  getActiveEnergyBurned(options: QueryOptions, callback: Callback<QuantitySample[]>): void;
}

const READ_ACCESS = { permissions: { read: ["HeartRate", "ActiveEnergyBurned"], write: [] } };
const AUTHORIZATION_NOT_DETERMINED = 0;
const HEALTH_APP_URL = "x-apple-health://";

function callHealthKit<Result>(
  call: (healthKit: HealthKitModule, callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    // The package's JavaScript export has no methods under the New Architecture.
    call(NativeModules.AppleHealthKit, (error, result) => {
      if (error) reject(new Error(error.message));
      else resolve(result);
    });
  });
}

function isHealthKitAvailable(): Promise<boolean> {
  return callHealthKit((healthKit, callback) => healthKit.isAvailable(callback));
}

/** Parses a timestamp whose UTC offset has no colon, such as `2026-01-22T22:30:00.000+0100`. */
function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(/([+-]\d{2})(\d{2})$/, "$1:$2"));
}

async function getPermission(): Promise<PermissionState> {
  if (!(await isHealthKitAvailable())) return "unavailable";
  // The status describes write access, so it shows only whether the user has answered a request.
  const { permissions } = await callHealthKit<{ permissions: { read: number[] } }>(
    (healthKit, callback) => healthKit.getAuthStatus(READ_ACCESS, callback),
  );
  return permissions.read.includes(AUTHORIZATION_NOT_DETERMINED) ? "notRequested" : "unknown";
}

async function requestRead(): Promise<HealthPermission> {
  if (!(await isHealthKitAvailable())) return "unavailable";
  await callHealthKit((healthKit, callback) => healthKit.initHealthKit(READ_ACCESS, callback));
  return "unknown";
}

async function readSamples(from: Date, to: Date): Promise<HealthSamples> {
  const range = { startDate: from.toISOString(), endDate: to.toISOString() };
  const period = Math.ceil((to.getTime() - from.getTime()) / MINUTE_MS);
  const [heartRateSamples, energyBuckets] = await Promise.all([
    callHealthKit<QuantitySample[]>((healthKit, callback) =>
      healthKit.getHeartRateSamples(range, callback),
    ),
    callHealthKit<QuantitySample[]>((healthKit, callback) =>
      healthKit.getActiveEnergyBurned({ ...range, period }, callback),
    ),
  ]);
  // Buckets are anchored at `from` truncated to seconds. The second bucket is outside the range.
  const secondBucketStartMs = new Date(from).setMilliseconds(0) + period * MINUTE_MS;
  return {
    heartRates: heartRateSamples.map((sample) => sample.value),
    activeEnergies: energyBuckets
      .filter((bucket) => parseTimestamp(bucket.startDate) < secondBucketStartMs)
      .map((bucket) => bucket.value),
  };
}

async function openPermissionSettings(): Promise<void> {
  await openURL(HEALTH_APP_URL);
}

export function createDeviceHealth(): Health {
  return { getPermission, requestRead, readSamples, openPermissionSettings };
}
