/** The first value of each parameter is its default. */
export const PARAMETER_VALUES = {
  data: ["stored", "empty", "sample", "large"],
  membership: ["none", "active", "lapsed"],
  billing: ["ok", "cancelled", "unreachable", "slow", "pending", "failed", "offline"],
  health: [
    "samples",
    "empty",
    "denied",
    "unavailable",
    "undisclosed",
    "partial",
    "outOfRange",
    "slow",
    "failed",
  ],
  biometrics: ["unavailable", "success", "failure", "changed"],
} as const;

export type ParameterName = keyof typeof PARAMETER_VALUES;
export type PreviewParameters = {
  [Name in ParameterName]: (typeof PARAMETER_VALUES)[Name][number];
};

export const PARAMETER_NAMES = Object.keys(PARAMETER_VALUES) as ParameterName[];

/** Synchronous string storage that outlives a reload, such as `sessionStorage`. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const STORAGE_KEY = "linen.previewParameters";

/** Parses a query string. An absent or unknown value gives the default. */
export function parseParameters(query: string): PreviewParameters {
  const searchParameters = new URLSearchParams(query);
  const entries = PARAMETER_NAMES.map((name) => {
    const values: readonly string[] = PARAMETER_VALUES[name];
    return [name, values.find((value) => value === searchParameters.get(name)) ?? values[0]];
  });
  return Object.fromEntries(entries) as PreviewParameters;
}

export function formatParameters(parameters: PreviewParameters): string {
  return new URLSearchParams(parameters).toString();
}

export function loadParameters(storage: KeyValueStorage): PreviewParameters {
  return parseParameters(storage.getItem(STORAGE_KEY) ?? "");
}

export function saveParameters(storage: KeyValueStorage, parameters: PreviewParameters): void {
  storage.setItem(STORAGE_KEY, formatParameters(parameters));
}
