import type { UseQueryResult } from "@tanstack/react-query";

import { getListItems } from "../db/repositories/listItems";
import type { CountedListItem } from "../domain/listItem";
import { useDiaryQuery } from "./useDiaryQuery";

export function useListItems(): UseQueryResult<CountedListItem[]> {
  return useDiaryQuery(["listItems"], getListItems);
}
