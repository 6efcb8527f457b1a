import assert from "node:assert/strict";

import { listLinkedPackages, type NativePlatform } from "./linkedPackages";

/** The local modules, and the native libraries that tests and the browser preview replace. */
const SHARED_PACKAGES = [
  "device-security",
  "store-billing",
  "@react-native-community/datetimepicker",
  "@swmansion/react-native-bottom-sheet",
  "expo-application",
  "expo-blur",
  "expo-crypto",
  "expo-file-system",
  "expo-local-authentication",
  "expo-localization",
  "expo-mail-composer",
  "expo-screen-capture",
  "expo-secure-store",
  "expo-splash-screen",
  "expo-sqlite",
  "react-native-ease",
  "react-native-keyboard-controller",
  "react-native-nano-icons",
  "react-native-nitro-modules",
  "react-native-pulsar",
  "react-native-share",
  "react-native-svg",
  "react-native-unistyles",
];

function checkPlatform(platform: NativePlatform, expectedNames: string[]): void {
  const linkedNames = listLinkedPackages(platform).map(({ name }) => name);
  const missingNames = expectedNames.filter((name) => !linkedNames.includes(name));
  assert.ok(missingNames.length === 0, `Not linked on ${platform}: ${missingNames.join(", ")}`);
}

export function checkAutolinking(): void {
  checkPlatform("ios", [...SHARED_PACKAGES, "react-native-health"]);
  checkPlatform("android", [...SHARED_PACKAGES, "react-native-health-connect"]);
}
