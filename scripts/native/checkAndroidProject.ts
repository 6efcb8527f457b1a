import { AndroidConfig, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { listLinkedPackages } from "./linkedPackages";

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const RELEASE_PERMISSIONS = [
  // expo-screen-capture, which sets FLAG_SECURE, throws without it on Android 14.
  "android.permission.DETECT_SCREEN_CAPTURE",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
  "android.permission.health.READ_ACTIVE_CALORIES_BURNED",
  "android.permission.health.READ_HEART_RATE",
  "com.android.vending.BILLING",
];

/** Reads the manifests that the given source sets of a Gradle project contain. */
async function readManifests(projectDirectory: string, sourceSets: string[]): Promise<Manifest[]> {
  const filePaths = sourceSets
    .map((sourceSet) => path.join(projectDirectory, "src", sourceSet, "AndroidManifest.xml"))
    .filter((filePath) => existsSync(filePath));
  return Promise.all(
    filePaths.map((file) => XML.readXMLAsync({ path: file }) as Promise<Manifest>),
  );
}

/**
 * Returns the permissions of a build type as the manifest merger computes them. It cannot see the
 * manifests of Maven dependencies.
 */
async function listMergedPermissions(
  projectDirectories: string[],
  buildType: "debug" | "release",
): Promise<string[]> {
  const manifests = await Promise.all(
    projectDirectories.map((directory) => readManifests(directory, ["main", buildType])),
  );
  const entries = manifests
    .flat()
    .flatMap(({ manifest }) => [
      ...(manifest["uses-permission"] ?? []),
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ]);
  const permissions = new Set(entries.map((entry) => entry.$["android:name"]));
  for (const entry of entries) {
    if (entry.$["tools:node"] === "remove") permissions.delete(entry.$["android:name"]);
  }
  return [...permissions].sort();
}

async function checkPermissions(appDirectory: string): Promise<void> {
  const libraryDirectories = listLinkedPackages("android").flatMap(
    (linkedPackage) => linkedPackage.androidDirectories,
  );
  const directories = [appDirectory, ...libraryDirectories];
  assert.deepEqual(await listMergedPermissions(directories, "release"), RELEASE_PERMISSIONS);
  assert.ok(
    (await listMergedPermissions(directories, "debug")).includes("android.permission.INTERNET"),
    "Debug builds need android.permission.INTERNET to reach Metro",
  );
}

async function checkApplication(appDirectory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(appDirectory, "src/main/AndroidManifest.xml"),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$["android:allowBackup"], "false", "allowBackup must be false");
  // Device-to-device transfer ignores allowBackup. These rules leave the database out of it.
  assert.equal(
    application.$["android:dataExtractionRules"],
    "@xml/secure_store_data_extraction_rules",
    "dataExtractionRules must be those of expo-secure-store",
  );
  const actions = (
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest)["intent-filter"] ?? []
  ).flatMap((filter) => filter.action?.map((action) => action.$["android:name"]));
  assert.ok(
    actions.includes("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE"),
    "MainActivity must handle ACTION_SHOW_PERMISSIONS_RATIONALE for Health Connect",
  );
}

function checkGradleProperties(androidDirectory: string): void {
  const lines = readFileSync(path.join(androidDirectory, "gradle.properties"), "utf8").split("\n");
  for (const expectedLine of ["expo.sqlite.useSQLCipher=true", "android.minSdkVersion=26"]) {
    assert.ok(lines.includes(expectedLine), `gradle.properties must contain ${expectedLine}`);
  }
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appDirectory = path.join(androidDirectory, "app");
  await checkPermissions(appDirectory);
  await checkApplication(appDirectory);
  checkGradleProperties(androidDirectory);
}
