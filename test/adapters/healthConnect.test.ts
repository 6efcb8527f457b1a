import { createDeviceHealth } from "../../src/services/device/health.android";

jest.mock("react-native-health-connect", () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  readRecords: jest.fn(),
  aggregateRecord: jest.fn(),
  openHealthConnectSettings: jest.fn(),
}));

const library = jest.requireMock("react-native-health-connect");

const FROM = new Date("2026-01-22T21:00:00.000Z");
const TO = new Date("2026-01-22T21:30:00.000Z");
const HEART_RATE = { accessType: "read", recordType: "HeartRate" };
const ENERGY = { accessType: "read", recordType: "ActiveCaloriesBurned" };

function createSeries(ratesByTime: Record<string, number>): object {
  const samples = Object.entries(ratesByTime).map(([time, beatsPerMinute]) => ({
    time: `2026-01-22T${time}Z`,
    beatsPerMinute,
  }));
  return { samples };
}

function mockEnergy(inKilocalories: number, dataOrigins: string[]): void {
  library.aggregateRecord.mockResolvedValue({
    ACTIVE_CALORIES_TOTAL: { inKilocalories, inCalories: inKilocalories * 1000 },
    dataOrigins,
  });
}

function mockPermissionDialog(grantedPermissions: object[]): void {
  library.getGrantedPermissions.mockResolvedValue([]);
  library.requestPermission.mockImplementation(async () => {
    library.getGrantedPermissions.mockResolvedValue(grantedPermissions);
    return grantedPermissions;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  library.initialize.mockResolvedValue(true);
  library.getGrantedPermissions.mockResolvedValue([HEART_RATE, ENERGY]);
  library.readRecords.mockResolvedValue({ records: [], pageToken: null });
  mockEnergy(0, []);
});

describe("permission", () => {
  it.each([1, 2])("is unavailable for SDK status %d", async (status) => {
    library.getSdkStatus.mockResolvedValue(status);
    expect(await createDeviceHealth().requestRead()).toBe("unavailable");
  });

  it("is not requested before the first dialog", async () => {
    mockPermissionDialog([]);
    expect(await createDeviceHealth().getPermission()).toBe("notRequested");
  });

  it("requests read access to heart rate and active energy only", async () => {
    mockPermissionDialog([]);
    await createDeviceHealth().requestRead();
    expect(library.requestPermission).toHaveBeenCalledWith([HEART_RATE, ENERGY]);
  });

  it.each([
    ["a full grant", [HEART_RATE, ENERGY], "granted"],
    ["a partial grant", [ENERGY], "granted"],
    ["no grant", [], "denied"],
  ])("handles %s", async (_description, grantedPermissions, expected) => {
    mockPermissionDialog(grantedPermissions);
    expect(await createDeviceHealth().requestRead()).toBe(expected);
  });

  it("remembers a denial", async () => {
    mockPermissionDialog([]);
    const health = createDeviceHealth();
    await health.requestRead();
    expect(await health.getPermission()).toBe("denied");
  });

  it("shows no dialog when access exists", async () => {
    await createDeviceHealth().requestRead();
    expect(library.requestPermission).not.toHaveBeenCalled();
  });

  it("shows one dialog for overlapping requests", async () => {
    mockPermissionDialog([]);
    const health = createDeviceHealth();
    await Promise.all([health.requestRead(), health.requestRead()]);
    expect(library.requestPermission).toHaveBeenCalledTimes(1);
  });

  it("shows the dialog again after a denial", async () => {
    mockPermissionDialog([]);
    const health = createDeviceHealth();
    await health.requestRead();
    await health.requestRead();
    expect(library.requestPermission).toHaveBeenCalledTimes(2);
  });

  it.each([
    [3, 1],
    [1, 0],
  ])("with SDK status %d opens the settings %d times", async (status, callCount) => {
    library.getSdkStatus.mockResolvedValue(status);
    await createDeviceHealth().openPermissionSettings();
    expect(library.openHealthConnectSettings).toHaveBeenCalledTimes(callCount);
  });
});

describe("readSamples", () => {
  const health = createDeviceHealth();

  it("queries heart rate series from 24 hours before the range", async () => {
    await health.readSamples(FROM, TO);
    expect(library.readRecords).toHaveBeenCalledWith("HeartRate", {
      timeRangeFilter: {
        operator: "between",
        startTime: "2026-01-21T21:00:00.000Z",
        endTime: "2026-01-22T21:30:00.000Z",
      },
    });
  });

  it("keeps only the samples inside the range", async () => {
    library.readRecords.mockResolvedValue({
      records: [createSeries({ "20:59:59": 60, "21:00:00": 90, "21:29:59": 120, "21:30:00": 70 })],
      pageToken: null,
    });
    expect((await health.readSamples(FROM, TO)).heartRates).toEqual([90, 120]);
  });

  it("reads pages until the token is empty", async () => {
    library.readRecords.mockImplementation(async (_type: string, options: { pageToken?: string }) =>
      options.pageToken === "second"
        ? { records: [createSeries({ "21:20:00": 110 })], pageToken: "" }
        : { records: [createSeries({ "21:10:00": 100 })], pageToken: "second" },
    );
    expect((await health.readSamples(FROM, TO)).heartRates).toEqual([100, 110]);
  });

  it.each([
    [84.2, ["com.example.watch"], [84.2]],
    [0, ["com.example.watch"], [0]],
    [0, [], []],
  ])("maps %d kcal from %j to %j", async (kilocalories, dataOrigins, expected) => {
    mockEnergy(kilocalories, dataOrigins);
    expect((await health.readSamples(FROM, TO)).activeEnergies).toEqual(expected);
  });

  it("skips the type that a partial grant leaves out", async () => {
    library.getGrantedPermissions.mockResolvedValue([ENERGY]);
    library.readRecords.mockRejectedValue(new Error("SecurityException"));
    mockEnergy(50, ["com.example.watch"]);
    expect(await health.readSamples(FROM, TO)).toEqual({ heartRates: [], activeEnergies: [50] });
  });

  it("rejects without Health Connect", async () => {
    library.getSdkStatus.mockResolvedValue(1);
    await expect(health.readSamples(FROM, TO)).rejects.toThrow("unavailable");
  });
});
