import type { Page } from "@playwright/test";

export type DatabaseFault = "stalledReads" | "failedReads" | "failedWrites";

interface WorkerRequest {
  data?: { source?: string };
}

/** Makes diary reads stall or fail, or saves fail, by editing the requests to SQLite's worker. */
export async function injectDatabaseFault(page: Page, fault: DatabaseFault): Promise<void> {
  await page.addInitScript((activeFault) => {
    const affectedSql =
      activeFault === "failedWrites"
        ? /^DELETE FROM record_tag/
        : /^\s*(SELECT|WITH)\b.*\bFROM (diary|record|list_item|custom_field|json_each)/s;
    globalThis.Worker = class extends Worker {
      override postMessage(request: WorkerRequest): void {
        if (request.data?.source && affectedSql.test(request.data.source)) {
          if (activeFault === "stalledReads") return;
          request.data.source = "SELECT * FROM missing_table";
        }
        super.postMessage(request);
      }
    };
  }, fault);
}
