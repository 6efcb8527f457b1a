import plist from "@expo/plist";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { readJsonFile } from "./project";

const USAGE_DESCRIPTION_KEYS = [
  "NSFaceIDUsageDescription",
  "NSHealthShareUsageDescription",
  "NSHealthUpdateUsageDescription",
];
/** expo-dev-client adds this key, and a build phase that strips it from release builds. */
const DEBUG_ONLY_KEY = "NSLocalNetworkUsageDescription";
const FORBIDDEN_KEYS = [
  "LSSupportsOpeningDocumentsInPlace",
  "UIBackgroundModes",
  "UIFileSharingEnabled",
];

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readFileSync(filePath, "utf8")) };
}

function checkInfoPlist(infoPlist: Record<string, unknown>): void {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEBUG_ONLY_KEY,
  );
  assert.deepEqual(usageKeys.sort(), USAGE_DESCRIPTION_KEYS);
  for (const key of FORBIDDEN_KEYS) assert.ok(!infoPlist[key], `Info.plist must not set ${key}`);
  assert.ok(infoPlist.UIApplicationSceneManifest, "Info.plist must have a scene manifest");
}

function checkTranslations(appDirectory: string, languageTags: unknown): void {
  assert.ok(Array.isArray(languageTags), "Info.plist must list CFBundleLocalizations");
  for (const languageTag of languageTags) {
    const stringsPath = `Supporting/${languageTag}.lproj/InfoPlist.strings`;
    const strings = readFileSync(path.join(appDirectory, stringsPath), "utf8");
    for (const key of USAGE_DESCRIPTION_KEYS) {
      assert.ok(strings.includes(`${key} = `), `${stringsPath} must translate ${key}`);
    }
  }
}

export function checkIosProject(iosDirectory: string): void {
  const appDirectory = path.join(iosDirectory, "Linen");
  const infoPlist = readPlist(path.join(appDirectory, "Info.plist"));
  checkInfoPlist(infoPlist);
  checkTranslations(appDirectory, infoPlist.CFBundleLocalizations);

  assert.deepEqual(readPlist(path.join(appDirectory, "Linen.entitlements")), {
    "com.apple.developer.healthkit": true,
    "com.apple.developer.healthkit.access": [],
  });

  const properties = readJsonFile<Record<string, string>>(
    path.join(iosDirectory, "Podfile.properties.json"),
  );
  assert.equal(properties["expo.sqlite.useSQLCipher"], "true", "useSQLCipher must be true");
}
