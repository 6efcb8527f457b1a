import { countCharacters } from "../../../domain/text";
import { isUsablePassword } from "../../../services/encryptedBackup";

export const MIN_PASSWORD_LENGTH = 8;

export type PasswordError = "tooShort" | "reserved" | "mismatch";

export function validatePassword(password: string, repetition: string): PasswordError | null {
  const composedPassword = password.normalize("NFC");
  if (countCharacters(composedPassword) < MIN_PASSWORD_LENGTH) return "tooShort";
  if (!isUsablePassword(composedPassword)) return "reserved";
  return composedPassword === repetition.normalize("NFC") ? null : "mismatch";
}
