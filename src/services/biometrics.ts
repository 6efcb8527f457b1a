export type BiometricKind = "face" | "fingerprint";

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export type DeviceOwnerResult = "success" | "failure" | "unavailable";

export interface Biometrics {
  /** Resolves with the enrolled strong biometric, or `null` when there is none. */
  getKind(): Promise<BiometricKind | null>;
  /** Prompts for a biometric, never for the device passcode. Resolves `false` on any failure. */
  authenticateBiometric(prompt: AuthenticationPrompt): Promise<boolean>;
  /** Resolves with an opaque token that identifies the current enrollment. */
  createEnrollmentToken(): Promise<string>;
  hasEnrollmentChanged(enrollmentToken: string): Promise<boolean>;
  /** Prompts for any device credential. `unavailable` means that the device has none. */
  authenticateDeviceOwner(prompt: AuthenticationPrompt): Promise<DeviceOwnerResult>;
}
