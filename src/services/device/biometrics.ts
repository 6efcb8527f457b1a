import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";

import { createEnrollmentToken, hasEnrollmentChanged } from "../../../modules/device-security";
import type {
  AuthenticationPrompt,
  BiometricKind,
  Biometrics,
  DeviceOwnerResult,
} from "../biometrics";

async function getKind(): Promise<BiometricKind | null> {
  if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
  const types = await supportedAuthenticationTypesAsync();
  // Android lists hardware, not enrollments. With both sensors, face unlock is usually the weak one.
  return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
}

async function authenticateBiometric({
  message,
  cancelLabel,
}: AuthenticationPrompt): Promise<boolean> {
  try {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      biometricsSecurityLevel: "strong",
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: "",
    });
    return result.success;
  } catch {
    return false;
  }
}

async function authenticateDeviceOwner({
  message,
  cancelLabel,
}: AuthenticationPrompt): Promise<DeviceOwnerResult> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "unavailable";
    // Android 9 and 10 do not support the "strong" level together with the device credential.
    const result = await authenticateAsync({ promptMessage: message, cancelLabel });
    return result.success ? "success" : "failure";
  } catch {
    return "failure";
  }
}

export function createDeviceBiometrics(): Biometrics {
  return {
    getKind,
    authenticateBiometric,
    createEnrollmentToken,
    hasEnrollmentChanged,
    authenticateDeviceOwner,
  };
}
