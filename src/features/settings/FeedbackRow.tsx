import { type ReactElement, useState } from "react";

import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";

export function FeedbackRow(): ReactElement {
  const { t } = useI18n();
  const { appInfo, mailComposer } = useServices();
  const [isAddressShown, setIsAddressShown] = useState(false);

  async function composeFeedback(): Promise<void> {
    const hasOpened = await mailComposer.composeMail({
      recipient: appInfo.feedbackAddress,
      subject: t("settings.feedback.subject"),
      body: `\n\n${t("settings.version", { version: appInfo.appVersion })}\n${appInfo.systemVersion}`,
    });
    setIsAddressShown(!hasOpened);
  }

  return (
    <>
      <ListRow
        icon="envelope"
        label={t("settings.feedback.title")}
        onPress={() => void composeFeedback()}
      />
      <Sheet
        isOpen={isAddressShown}
        title={t("settings.feedback.title")}
        onClose={() => setIsAddressShown(false)}
      >
        <Text color="textSecondary">{t("settings.feedback.noMailApp")}</Text>
        <Card>
          <Text selectable variant="bodyStrong" align="center">
            {appInfo.feedbackAddress}
          </Text>
        </Card>
      </Sheet>
    </>
  );
}
