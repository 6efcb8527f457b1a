const { ios: usageDescriptions } = require("./assets/native-locales/en.json");
const { version } = require("./package.json");

const APPLICATION_ID = "app.linen.diary";
const LANGUAGE_TAGS = ["en", "de", "es", "fr", "pt-BR", "ru", "ja", "zh-Hans"];
/** The backgrounds of the default theme, Rose. */
const LIGHT_BACKGROUND = "#f5efec";
const DARK_BACKGROUND = "#181412";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Linen",
  slug: "linen",
  version,
  scheme: "linen",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    LANGUAGE_TAGS.map((tag) => [tag, `./assets/native-locales/${tag}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    // The secure store, local authentication and health plugins keep these values.
    infoPlist: { ...usageDescriptions },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // The lock measures elapsed time on the uptime clock.
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/icon-foreground.png",
      monochromeImage: "./assets/images/icon-monochrome.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
    permissions: [
      "android.permission.health.READ_ACTIVE_CALORIES_BURNED",
      "android.permission.health.READ_HEART_RATE",
    ],
    // The project template, expo-file-system and expo-screen-capture add these.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-build-properties",
      // Health Connect requires API level 26, and Xcode 27 requires the scene lifecycle.
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    "expo-secure-store",
    "expo-local-authentication",
    ["expo-localization", { supportedLocales: LANGUAGE_TAGS }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    "react-native-health",
    "react-native-health-connect",
    [
      "react-native-nano-icons",
      {
        iconSets: [
          { inputDir: "./assets/icons", outputDir: "./assets/icon-font", linking: "dynamic" },
        ],
      },
    ],
    "./plugins/withOfflineRelease",
  ],
  experiments: { reactCompiler: true },
  extra: { feedbackAddress: "feedback@linen.example" },
};
