import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export const DeleteAllDataContext = createContext<(() => Promise<void>) | null>(null);

/** The returned function unmounts the session, erases everything and shows the age gate. */
export function useDeleteAllData(): () => Promise<void> {
  return useRequiredContext(DeleteAllDataContext, "DeleteAllDataContext");
}
