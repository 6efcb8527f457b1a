import * as v from "valibot";

import type { Services } from "../services";

export const PASSCODE_LENGTHS = [4, 6] as const;
export type PasscodeLength = (typeof PASSCODE_LENGTHS)[number];

const SALT_BYTE_COUNT = 16;

const SECRET_SCHEMA = v.object({
  passcodeHash: v.string(),
  salt: v.string(),
  digitCount: v.picklist(PASSCODE_LENGTHS),
});

export type PasscodeSecret = v.InferOutput<typeof SECRET_SCHEMA>;

type SecretServices = Pick<Services, "crypto" | "secretStorage">;

function hashPasscode({ crypto }: SecretServices, salt: string, passcode: string): Promise<string> {
  return crypto.computeSha256(salt + passcode);
}

/** Resolves with `null` for an absent or malformed secret. Rejects if the read fails. */
export async function readPasscodeSecret(services: SecretServices): Promise<PasscodeSecret | null> {
  const storedValue = await services.secretStorage.get("passcode");
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), SECRET_SCHEMA), storedValue);
  return result.success ? result.output : null;
}

/** Stores the hash and the salt as one value, so an interruption cannot separate them. */
export async function writePasscodeSecret(
  services: SecretServices,
  passcode: string,
): Promise<PasscodeSecret> {
  const salt = services.crypto.createRandomHex(SALT_BYTE_COUNT);
  const passcodeHash = await hashPasscode(services, salt, passcode);
  const secret = v.parse(SECRET_SCHEMA, { passcodeHash, salt, digitCount: passcode.length });
  await services.secretStorage.set("passcode", JSON.stringify(secret));
  return secret;
}

export async function isPasscodeCorrect(
  services: SecretServices,
  secret: PasscodeSecret,
  passcode: string,
): Promise<boolean> {
  return (await hashPasscode(services, secret.salt, passcode)) === secret.passcodeHash;
}
