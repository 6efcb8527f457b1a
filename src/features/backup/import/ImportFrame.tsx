import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../../components/Card";
import { IconBadge } from "../../../components/IconBadge";
import { Screen } from "../../../components/Screen";
import { BackHeader } from "../../../components/ScreenHeader";
import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { ProgressBar } from "../progress/ProgressBar";

interface ImportFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen that every step of an import shares. */
export function ImportFrame({ footer, children }: ImportFrameProps): ReactElement {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t("backup.import.title")} />} footer={footer}>
      {children}
    </Screen>
  );
}

interface StepHeadingProps {
  fileName?: string;
  title: string;
  message: string;
}

export function StepHeading({ fileName, title, message }: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {fileName !== undefined && (
        <Text variant="mono" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      )}
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="label" color="textMuted">
        {message}
      </Text>
    </View>
  );
}

export function ProgressStep({ label, share }: { label: string; share: number }): ReactElement {
  return (
    <ImportFrame>
      <View style={styles.progress}>
        <Card style={styles.progressCard}>
          <IconBadge icon="arrow-down-tray" size={56} />
          <ProgressBar label={label} share={share} />
        </Card>
      </View>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, padding: spacing.xs, paddingBottom: spacing.sm },
  progress: { flexGrow: 1, justifyContent: "center" },
  progressCard: { alignItems: "center", gap: spacing.xl, padding: 24 },
});
