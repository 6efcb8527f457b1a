import { Presets } from "react-native-pulsar";

import type { HapticEffect, Haptics } from "../haptics";

const PRESETS: Record<HapticEffect, () => void> = {
  selection: Presets.System.selection,
  success: Presets.System.notificationSuccess,
  error: Presets.System.notificationError,
};

export function createDeviceHaptics(): Haptics {
  return { playEffect: (effect) => PRESETS[effect]() };
}
