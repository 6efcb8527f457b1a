import type { ReactElement } from "react";

import { Sheet } from "../../components/Sheet";
import { useI18n } from "../../i18n";
import { type LegalDocument, LegalText } from "./LegalText";

interface LegalSheetProps {
  document: LegalDocument;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows a document where no route is reachable: on the age gate and the lock screen. */
export function LegalSheet({ document, isOpen, onClose }: LegalSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet isOpen={isOpen} title={t(`legal.${document}.title`)} onClose={onClose}>
      <LegalText document={document} />
    </Sheet>
  );
}
