import "@expo/metro-runtime";
import "../src/styles/unistyles";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Required lazily: the phone's native libraries crash a browser at import.
registerRootComponent(
  Platform.OS === "web"
    ? (require("./browser/BrowserRoot") as typeof import("./browser/BrowserRoot")).BrowserRoot
    : (require("./phone/PhoneRoot") as typeof import("./phone/PhoneRoot")).PhoneRoot,
);
