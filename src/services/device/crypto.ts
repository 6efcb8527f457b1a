import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";

import type { CryptoService } from "../crypto";

function createRandomHex(byteCount: number): string {
  // getRandomBytes can fall back to Math.random in development builds; getRandomValues cannot.
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function createDeviceCrypto(): CryptoService {
  return {
    createUuid: randomUUID,
    createRandomHex,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
