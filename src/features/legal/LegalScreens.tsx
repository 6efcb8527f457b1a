import type { ReactElement } from "react";

import { Screen } from "../../components/Screen";
import { BackHeader } from "../../components/ScreenHeader";
import { useI18n } from "../../i18n";
import { type LegalDocument, LegalText } from "./LegalText";

function LegalScreen({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t(`legal.${document}.title`)} />}>
      <LegalText document={document} />
    </Screen>
  );
}

export function DisclaimerScreen(): ReactElement {
  return <LegalScreen document="disclaimer" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen document="privacy" />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen document="terms" />;
}
