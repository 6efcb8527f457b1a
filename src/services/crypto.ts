export interface CryptoService {
  createUuid(): string;
  /** Returns `byteCount` cryptographically random bytes in lowercase hexadecimal. */
  createRandomHex(byteCount: number): string;
  /** Resolves with the SHA-256 digest of the UTF-8 `text` in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
