import type { ReactElement } from "react";

import { FieldError } from "../../components/FieldError";
import { Notice } from "../../components/Notice";
import { useI18n } from "../../i18n";
import type { PurchaseStatus } from "./usePurchase";

/** Explains the outcome of the latest Buy or Restore, unless it was a success. */
export function PurchaseMessage({ status }: { status: PurchaseStatus }): ReactElement | null {
  const { t } = useI18n();
  switch (status) {
    case "timedOut":
    case "unreachable":
    case "failed":
    case "restoreFailed":
      return <FieldError message={t(`membership.status.${status}`)} />;
    case "cancelled":
    case "pending":
    case "nothingToRestore":
      return <Notice message={t(`membership.status.${status}`)} />;
    default:
      return null;
  }
}
