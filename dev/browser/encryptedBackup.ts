import { BACKUP_PAGE_BYTE_COUNT, WrongPasswordError } from "../../src/services/encryptedBackup";
import { getTemporaryFile, temporaryFiles } from "./temporaryFiles";

// The browser has no SQLCipher. These backups use AES-GCM, padded to whole pages so that the
// importer recognizes them, and a phone cannot open them.

const SALT_BYTE_COUNT = 16;
const TAG_BYTE_COUNT = 16;
const SPACE_BYTE = 0x20;

async function deriveKey(password: string, salt: Uint8Array<ArrayBuffer>): Promise<CryptoKey> {
  const passwordBytes = new TextEncoder().encode(password.normalize("NFC"));
  return crypto.subtle.deriveKey(
    { name: "PBKDF2", hash: "SHA-512", iterations: 256_000, salt },
    await crypto.subtle.importKey("raw", passwordBytes, "PBKDF2", false, ["deriveKey"]),
    { name: "AES-GCM", length: 256 },
    false,
    ["encrypt", "decrypt"],
  );
}

export async function writeEncryptedBackup(
  path: string,
  password: string,
  content: string,
): Promise<void> {
  const contentBytes = new TextEncoder().encode(content);
  const overhead = SALT_BYTE_COUNT + TAG_BYTE_COUNT;
  const pageCount = Math.ceil((contentBytes.length + overhead) / BACKUP_PAGE_BYTE_COUNT);
  const file = new Uint8Array(pageCount * BACKUP_PAGE_BYTE_COUNT);
  const plaintext = new Uint8Array(file.length - overhead).fill(SPACE_BYTE);
  plaintext.set(contentBytes);

  const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT));
  const key = await deriveKey(password, salt);
  const ciphertext = await crypto.subtle.encrypt({ name: "AES-GCM", iv: salt }, key, plaintext);
  file.set(salt);
  file.set(new Uint8Array(ciphertext), SALT_BYTE_COUNT);
  temporaryFiles.set(path, file);
}

export async function readEncryptedBackup(path: string, password: string): Promise<string> {
  const file = getTemporaryFile(path);
  const salt = file.slice(0, SALT_BYTE_COUNT);
  const key = await deriveKey(password, salt);
  const plaintext = await crypto.subtle
    .decrypt({ name: "AES-GCM", iv: salt }, key, file.slice(SALT_BYTE_COUNT))
    .catch((error: unknown) => {
      throw new WrongPasswordError("The file does not decrypt.", { cause: error });
    });
  return new TextDecoder().decode(plaintext).replace(/(?<! ) +$/, "");
}
