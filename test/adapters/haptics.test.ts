import { Presets } from "react-native-pulsar";

import { createDeviceHaptics } from "../../src/services/device/haptics";

jest.mock("react-native-pulsar", () => require("react-native-pulsar/jest-mock"));

it.each([
  ["selection", "selection"],
  ["success", "notificationSuccess"],
  ["error", "notificationError"],
] as const)("plays %s as the system preset %s", (effect, preset) => {
  createDeviceHaptics().playEffect(effect);
  expect(Presets.System[preset]).toHaveBeenCalledTimes(1);
});
