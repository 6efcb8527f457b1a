import { TextInput } from "react-native";

import { createFakeAppLifecycle } from "../../dev/fakes/appLifecycle";
import { type BillingMode, createFakeBilling } from "../../dev/fakes/billing";
import { type BiometricsMode, createFakeBiometrics } from "../../dev/fakes/biometrics";
import { createFakeHaptics } from "../../dev/fakes/haptics";
import { createFakeHealth, type HealthMode } from "../../dev/fakes/health";
import { createMemoryStorage } from "../../dev/fakes/memoryStorage";
import { createFakeScreenPrivacy } from "../../dev/fakes/screenPrivacy";
import type { Services } from "../../src/services";
import type { DateTimePickerProps } from "../../src/services/dateTimePicker";
import type { DeviceLocale } from "../../src/services/localization";
import type { MailDraft } from "../../src/services/mailComposer";
import { createStorageServices } from "./storageServices";
import { createTemporaryDirectory } from "./temporaryDirectory";

export interface ServiceOptions {
  billing?: BillingMode;
  biometrics?: BiometricsMode;
  health?: HealthMode;
  locale?: Partial<DeviceLocale>;
}

/** Takes the picked value as a local ISO string through `fireEvent.changeText`. */
function TestDateTimePicker({ accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput aria-label={accessibilityLabel} onChangeText={(text) => onChange(new Date(text))} />
  );
}

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * Real encrypted storage plus the fakes. Both clocks follow Jest's fake timers: advancing the
 * timers moves both, and `jest.setSystemTime` moves only the wall clock.
 */
export function createTestServices(options: ServiceOptions = {}) {
  const clock = { getNow: () => new Date(), getUptimeMs: () => performance.now() };
  const mailDrafts: MailDraft[] = [];
  return {
    ...createStorageServices(createTemporaryDirectory()),
    appInfo: {
      appVersion: "1.2.3",
      systemVersion: "TestOS 4",
      feedbackAddress: "feedback@example.com",
    },
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling({
      mode: options.billing ?? "ok",
      clock,
      storage: createMemoryStorage(),
    }),
    biometrics: createFakeBiometrics(options.biometrics ?? "unavailable"),
    clock,
    DateTimePicker: TestDateTimePicker,
    haptics: createFakeHaptics(),
    health: createFakeHealth(options.health ?? "samples"),
    localization: {
      getDeviceLocale: (): DeviceLocale => ({
        languageTags: ["en-US"],
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        firstWeekday: 1,
        uses24HourClock: true,
        decimalSeparator: ".",
        ...options.locale,
      }),
    },
    mailComposer: Object.assign(
      { composeMail: async (draft: MailDraft) => mailDrafts.push(draft) > 0 },
      { drafts: mailDrafts },
    ),
    screenPrivacy: createFakeScreenPrivacy(),
    systemAppearance: { setColorScheme: jest.fn() },
  } satisfies Services;
}
