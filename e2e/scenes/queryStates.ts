import { injectDatabaseFault } from "../support/databaseFaults";
import type { Scene } from "../support/scene";

const PATHS = {
  calendar: "/",
  editor: "/record/new",
  detail: "/record/any",
  history: "/history",
  statistics: "/statistics",
  lists: "/lists",
  "custom-fields": "/custom-fields",
  data: "/data",
};

export const scenes: Scene[] = Object.entries(PATHS).flatMap(([name, path]): Scene[] => {
  const url = `${path}?data=empty&membership=active`;
  return [
    {
      name: `${name}-query-loading`,
      url,
      isLoading: true,
      beforeLoad: (page) => injectDatabaseFault(page, "stalledReads"),
    },
    {
      name: `${name}-query-error`,
      url,
      beforeLoad: (page) => injectDatabaseFault(page, "failedReads"),
      prepare: (page, t) =>
        page
          .getByRole("button", { name: t("common.retry") })
          .first()
          .waitFor(),
    },
  ];
});
