import type { Biometrics } from "../../src/services/biometrics";
import type { PreviewParameters } from "../previewParameters";

export type BiometricsMode = PreviewParameters["biometrics"];

export interface FakeBiometrics extends Biometrics {
  setMode(mode: BiometricsMode): void;
}

export function createFakeBiometrics(initialMode: BiometricsMode): FakeBiometrics {
  let mode = initialMode;
  const getEnrollmentToken = (): string => (mode === "changed" ? "second" : "first");
  return {
    getKind: async () => (mode === "unavailable" ? null : "fingerprint"),
    authenticateBiometric: async () => mode === "success" || mode === "changed",
    createEnrollmentToken: async () => getEnrollmentToken(),
    hasEnrollmentChanged: async (token) => token !== getEnrollmentToken(),
    authenticateDeviceOwner: async () => (mode === "changed" ? "success" : mode),
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
