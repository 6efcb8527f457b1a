import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Card, Divider } from "../../../components/Card";
import { spacing } from "../../../styles/tokens";
import { DurationField } from "./DurationField";
import { StartField } from "./StartField";
import type { SectionProps } from "./useRecordForm";

export function TimeCard(props: SectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StartField {...props} />
      <Divider />
      <DurationField {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
});
