import { Appearance } from "react-native";

import type { SystemAppearance } from "../systemAppearance";

export function createDeviceSystemAppearance(): SystemAppearance {
  return {
    setColorScheme: (preference) =>
      Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),
  };
}
