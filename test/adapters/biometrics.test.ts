import { createDeviceBiometrics } from "../../src/services/device/biometrics";
import { deviceSecurityModule } from "./nativeModules";

jest.mock("expo", () => require("./nativeModules").expoMock);
jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const library = jest.requireMock("expo-local-authentication");
const { AuthenticationType, SecurityLevel } = library;

const PROMPT = { message: "Unlock Linen", cancelLabel: "Cancel" };
const biometrics = createDeviceBiometrics();

beforeEach(() => {
  jest.resetAllMocks();
  library.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  library.authenticateAsync.mockResolvedValue({ success: true });
});

describe("getKind", () => {
  it.each([
    [[AuthenticationType.FACIAL_RECOGNITION], "face"],
    [[AuthenticationType.FINGERPRINT], "fingerprint"],
    [[AuthenticationType.FACIAL_RECOGNITION, AuthenticationType.FINGERPRINT], "fingerprint"],
  ])("maps the sensors %j to %s", async (types, expected) => {
    library.supportedAuthenticationTypesAsync.mockResolvedValue(types);
    expect(await biometrics.getKind()).toBe(expected);
  });

  it.each(["NONE", "SECRET", "BIOMETRIC_WEAK"])("is null at the level %s", async (level) => {
    library.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
    expect(await biometrics.getKind()).toBeNull();
  });
});

describe("authenticateBiometric", () => {
  it("accepts only a strong biometric, never the device passcode", async () => {
    await biometrics.authenticateBiometric(PROMPT);
    expect(library.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: "strong" }),
    );
  });

  it.each([
    [{ success: true }, true],
    [{ success: false, error: "lockout" }, false],
    [{ success: false, error: "missing_usage_description" }, false],
  ])("maps %j to %s", async (result, expected) => {
    library.authenticateAsync.mockResolvedValue(result);
    expect(await biometrics.authenticateBiometric(PROMPT)).toBe(expected);
  });

  it("fails when the library rejects", async () => {
    library.authenticateAsync.mockRejectedValue(new Error("MissingActivity"));
    expect(await biometrics.authenticateBiometric(PROMPT)).toBe(false);
  });
});

describe("authenticateDeviceOwner", () => {
  it("allows the device passcode", async () => {
    await biometrics.authenticateDeviceOwner(PROMPT);
    expect(library.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: "Unlock Linen",
      cancelLabel: "Cancel",
    });
  });

  it.each([
    [{ success: true }, "success"],
    [{ success: false, error: "user_cancel" }, "failure"],
  ])("maps %j to %s", async (result, expected) => {
    library.authenticateAsync.mockResolvedValue(result);
    expect(await biometrics.authenticateDeviceOwner(PROMPT)).toBe(expected);
  });

  it("is unavailable on a device without a credential", async () => {
    library.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    expect(await biometrics.authenticateDeviceOwner(PROMPT)).toBe("unavailable");
  });

  it("fails, rather than being unavailable, when the level is unreadable", async () => {
    library.getEnrolledLevelAsync.mockRejectedValue(new Error("ReactContextLost"));
    expect(await biometrics.authenticateDeviceOwner(PROMPT)).toBe("failure");
  });
});

it("compares the enrollment with the token that it created", async () => {
  deviceSecurityModule.createEnrollmentToken.mockResolvedValue("c3RhdGU=");
  await biometrics.hasEnrollmentChanged(await biometrics.createEnrollmentToken());
  expect(deviceSecurityModule.hasEnrollmentChanged).toHaveBeenCalledWith("c3RhdGU=");
});
