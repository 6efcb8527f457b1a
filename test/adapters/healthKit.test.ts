import { openURL } from "expo-linking";
import { NativeModules } from "react-native";

import { createDeviceHealth } from "../../src/services/device/health.ios";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const FROM = new Date("2026-01-22T21:00:00.000Z");
const TO = new Date("2026-01-22T22:30:00.000Z");

/** Returns a native method that passes `reply` to its last argument, the callback. */
function createMethod(...reply: unknown[]): jest.Mock {
  return jest.fn((...args) => args.at(-1)(...reply));
}

function createSample(value: number, startDate: string): object {
  return { value, startDate, endDate: startDate };
}

function mockHealthKit(methods: Record<string, jest.Mock> = {}): Record<string, jest.Mock> {
  NativeModules.AppleHealthKit = {
    isAvailable: createMethod(null, true),
    initHealthKit: createMethod(null, true),
    getHeartRateSamples: createMethod(null, []),
    getActiveEnergyBurned: createMethod(null, []),
    ...methods,
  };
  return NativeModules.AppleHealthKit;
}

const health = createDeviceHealth();

describe("permission", () => {
  it.each(["getPermission", "requestRead"] as const)(
    "%s is unavailable without HealthKit",
    async (method) => {
      mockHealthKit({ isAvailable: createMethod(null, false) });
      expect(await health[method]()).toBe("unavailable");
    },
  );

  it.each([
    [[0, 0], "notRequested"],
    [[1, 1], "unknown"],
  ])("maps the authorization statuses %j to %s", async (read, expected) => {
    mockHealthKit({ getAuthStatus: createMethod(null, { permissions: { read, write: [] } }) });
    expect(await health.getPermission()).toBe(expected);
  });

  it("requests read access to heart rate and active energy only", async () => {
    const { initHealthKit } = mockHealthKit();
    await health.requestRead();
    expect(initHealthKit).toHaveBeenCalledWith(
      { permissions: { read: ["HeartRate", "ActiveEnergyBurned"], write: [] } },
      expect.any(Function),
    );
  });

  it("is unknown after an answered request", async () => {
    mockHealthKit();
    expect(await health.requestRead()).toBe("unknown");
  });

  it("opens the Health app", async () => {
    await health.openPermissionSettings();
    expect(openURL).toHaveBeenCalledWith("x-apple-health://");
  });
});

describe("readSamples", () => {
  it("returns every heart rate", async () => {
    mockHealthKit({
      getHeartRateSamples: createMethod(null, [
        createSample(121.5, "2026-01-22T22:20:00.000+0100"),
        createSample(88, "2026-01-22T22:05:00.000+0100"),
      ]),
    });
    expect(await health.readSamples(FROM, TO)).toEqual({
      heartRates: [121.5, 88],
      activeEnergies: [],
    });
  });

  it("requests one energy bucket as long as the range, with milliseconds in the dates", async () => {
    const { getActiveEnergyBurned } = mockHealthKit();
    await health.readSamples(FROM, TO);
    expect(getActiveEnergyBurned).toHaveBeenCalledWith(
      { startDate: "2026-01-22T21:00:00.000Z", endDate: "2026-01-22T22:30:00.000Z", period: 90 },
      expect.any(Function),
    );
  });

  it.each([0, 750])(
    "drops the bucket at the end of a range that is offset by %d ms",
    async (offsetMs) => {
      mockHealthKit({
        getActiveEnergyBurned: createMethod(null, [
          createSample(4, "2026-01-22T17:30:00.000-0500"),
          createSample(132.4, "2026-01-22T16:00:00.000-0500"),
        ]),
      });
      const { activeEnergies } = await health.readSamples(
        new Date(FROM.getTime() + offsetMs),
        new Date(TO.getTime() + offsetMs),
      );
      expect(activeEnergies).toEqual([132.4]);
    },
  );

  it("rejects when a query fails", async () => {
    mockHealthKit({ getHeartRateSamples: createMethod({ message: "Protected data" }) });
    await expect(health.readSamples(FROM, TO)).rejects.toThrow("Protected data");
  });
});
