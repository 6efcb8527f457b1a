const { version } = require("./package.json");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Linen",
  slug: "linen",
  version,
  scheme: "linen",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.linen.diary" },
  android: { package: "app.linen.diary", allowBackup: false },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-sqlite", { useSQLCipher: true }],
    "expo-secure-store",
    [
      "react-native-nano-icons",
      {
        iconSets: [
          { inputDir: "./assets/icons", outputDir: "./assets/icon-font", linking: "dynamic" },
        ],
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { feedbackAddress: "feedback@linen.example" },
};
