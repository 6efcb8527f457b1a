import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../components/IconButton";
import { Logo } from "../../components/Logo";
import { useI18n } from "../../i18n";

export function MembershipHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      <Logo width={64} />
      <IconButton icon="x-mark" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", justifyContent: "space-between" },
});
