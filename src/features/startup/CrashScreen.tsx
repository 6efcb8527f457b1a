import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { useI18n } from "../../i18n";

/** The route error boundary. It omits the error's text, which could hold diary content. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        illustration={<Logo width={64} />}
        title={t("startup.crashTitle")}
        message={t("startup.crashMessage")}
      >
        <Button size="small" label={t("common.retry")} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
