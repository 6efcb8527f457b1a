import type { UseQueryResult } from "@tanstack/react-query";

import { getCustomFields } from "../db/repositories/customFields";
import type { CustomField } from "../domain/customField";
import { useDiaryQuery } from "./useDiaryQuery";

export function useCustomFields(): UseQueryResult<CustomField[]> {
  return useDiaryQuery(["customFields"], getCustomFields);
}
