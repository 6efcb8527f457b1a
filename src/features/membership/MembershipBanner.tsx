import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useI18n } from "../../i18n";
import { corners, spacing } from "../../styles/tokens";
import { useMembership } from "./useMembership";

export function MembershipBanner(): ReactElement {
  const { t } = useI18n();
  const { status } = useMembership();
  const title = t("membership.title");
  const description = t(`membership.banner.${status}`);
  return (
    <Touchable
      aria-label={[title, description].join(", ")}
      onPress={() => router.navigate("/membership")}
      style={styles.banner}
    >
      <Logo width={48} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    ...corners.card,
    alignItems: "center",
    backgroundColor: theme.colors.accentSubtle,
    flexDirection: "row",
    gap: 14,
    padding: spacing.lg,
  },
  texts: { flex: 1 },
}));
