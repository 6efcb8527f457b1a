import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { spacing } from "../../../styles/tokens";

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

const styles = StyleSheet.create({
  heading: { gap: 2, padding: spacing.xs, paddingBottom: spacing.sm },
});
