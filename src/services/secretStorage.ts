export type SecretName = "databaseKey" | "passcode";

export interface SecretStorage {
  /** Resolves with `null` only when the secret does not exist; any other failure rejects. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
