import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconBadge } from "../../components/IconBadge";
import { Text } from "../../components/Text";
import { type MessageKey, useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";

export type LegalDocument = "disclaimer" | "privacy" | "terms";

type Paragraph = [icon: IconName, titleKey: MessageKey, textKey: MessageKey];

const PARAGRAPHS: Record<LegalDocument, Paragraph[]> = {
  disclaimer: [
    ["user", "legal.disclaimer.adultsTitle", "legal.disclaimer.adultsText"],
    ["document-text", "legal.disclaimer.personalTitle", "legal.disclaimer.personalText"],
    ["information-circle", "legal.disclaimer.medicalTitle", "legal.disclaimer.medicalText"],
    ["hand-raised", "legal.disclaimer.careTitle", "legal.disclaimer.careText"],
  ],
  privacy: [
    ["device-phone-mobile", "legal.privacy.localTitle", "legal.privacy.localText"],
    ["heart", "legal.privacy.healthTitle", "legal.privacy.healthText"],
    ["tag", "legal.privacy.purchasesTitle", "legal.privacy.purchasesText"],
    ["arrow-up-tray", "legal.privacy.sharingTitle", "legal.privacy.sharingText"],
    ["trash", "legal.privacy.deletionTitle", "legal.privacy.deletionText"],
  ],
  terms: [
    ["scale", "legal.terms.useTitle", "legal.terms.useText"],
    ["shield-check", "legal.terms.dataTitle", "legal.terms.dataText"],
    ["arrow-path", "legal.terms.renewalTitle", "legal.terms.renewalText"],
    ["x-mark", "legal.terms.cancellationTitle", "legal.terms.cancellationText"],
  ],
};

export function LegalText({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useI18n();
  // Focusable, so a hardware keyboard can scroll text that holds no control.
  return (
    <Card tabIndex={0} style={styles.card}>
      {PARAGRAPHS[document].map(([icon, titleKey, textKey]) => (
        <View key={titleKey} style={styles.paragraph}>
          <View style={styles.heading}>
            <IconBadge icon={icon} size={32} />
            <Text role="heading" variant="bodyStrong">
              {t(titleKey)}
            </Text>
          </View>
          <Text variant="label" color="textSecondary">
            {t(textKey)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl },
  paragraph: { gap: spacing.sm },
  heading: { alignItems: "center", flexDirection: "row", gap: 10 },
});
