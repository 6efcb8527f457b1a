import { runPackageBinary } from "./project";

export type NativePlatform = "ios" | "android";

export interface LinkedPackage {
  name: string;
  /** The Gradle project directories. Empty on iOS. */
  androidDirectories: string[];
}

interface ExpoModulesReport {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeReport {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runAutolinking<Report>(command: string, platform: string): Report {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(runPackageBinary("expo-modules-autolinking", args));
}

/** Returns the Expo modules and React Native libraries that a native build links. */
export function listLinkedPackages(platform: NativePlatform): LinkedPackage[] {
  const expoPlatform = platform === "ios" ? "apple" : "android";
  const { modules } = runAutolinking<ExpoModulesReport>("resolve", expoPlatform);
  const { dependencies } = runAutolinking<ReactNativeReport>("react-native-config", platform);
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
