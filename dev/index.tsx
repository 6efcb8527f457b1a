import "@expo/metro-runtime";
import "../src/styles/unistyles";
import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";

import { BrowserRoot } from "./browser/BrowserRoot";

// A dynamic import keeps the native libraries, which crash a browser, out of the browser's bundle.
registerRootComponent(
  Platform.OS === "web"
    ? BrowserRoot
    : lazy(async () => ({ default: (await import("./phone/PhoneRoot")).PhoneRoot })),
);
