import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IconBadge } from "../../components/IconBadge";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useI18n } from "../../i18n";

export function OffersUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  const title = t("membership.offersUnavailable.title");
  useAnnouncement(title);
  return (
    <Card>
      <EmptyState
        illustration={<IconBadge icon="exclamation-triangle" />}
        title={title}
        message={t("membership.offersUnavailable.message")}
      >
        <Button size="small" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
