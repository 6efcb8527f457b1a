export const CUSTOM_FIELD_TYPES = ["text", "number", "bool"] as const;
export type CustomFieldType = (typeof CUSTOM_FIELD_TYPES)[number];

export interface CustomField {
  id: string;
  label: string;
  type: CustomFieldType;
  sortOrder: number;
}

/**
 * Stored values by field id. An unset field has no entry. A number is stored in decimal notation
 * with a period, and a bool as "true" or "false".
 */
export type CustomValues = Record<string, string>;
