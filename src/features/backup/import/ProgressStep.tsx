import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../../../components/Card";
import { IconBadge } from "../../../components/IconBadge";
import { spacing } from "../../../styles/tokens";
import { ProgressBar, type ProgressBarProps } from "../progress/ProgressBar";
import { ImportFrame } from "./ImportFrame";

export function ProgressStep(props: ProgressBarProps): ReactElement {
  return (
    <ImportFrame>
      <View style={styles.progress}>
        <Card style={styles.progressCard}>
          <IconBadge icon="arrow-down-tray" size={56} />
          <ProgressBar {...props} />
        </Card>
      </View>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: "center" },
  progressCard: { alignItems: "center", gap: spacing.xl, padding: 24 },
});
