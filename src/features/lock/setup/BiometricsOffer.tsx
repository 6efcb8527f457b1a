import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../../components/Button";
import { FieldError, WriteError } from "../../../components/FieldError";
import { IconBadge } from "../../../components/IconBadge";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import type { BiometricKind } from "../../../services/biometrics";
import { spacing } from "../../../styles/tokens";
import { BIOMETRIC_ICONS } from "../biometricIcons";
import { useBiometricsActivation } from "../useBiometricsActivation";
import { useLockActions } from "../useLockStore";

/** The optional last step of the lock setup. The lock is already on when it shows. */
export function BiometricsOffer({ kind }: { kind: BiometricKind }): ReactElement {
  const { t } = useI18n();
  const { closePrompt } = useLockActions();
  const activation = useBiometricsActivation();

  function enableBiometrics(): void {
    activation.mutate(undefined, { onSuccess: (isEnabled) => isEnabled && closePrompt() });
  }

  return (
    <Screen>
      <View style={styles.introduction}>
        <View style={styles.badge}>
          <IconBadge icon={BIOMETRIC_ICONS[kind]} size={96} />
        </View>
        <Text role="heading" variant="headline" align="center">
          {t(`lock.biometrics.${kind}.offerTitle`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t("lock.setup.biometricsMessage")}
        </Text>
      </View>
      <WriteError error={activation.error} />
      {activation.data === false && <FieldError message={t("lock.biometrics.notRecognized")} />}
      <View>
        <Button
          label={t(`lock.biometrics.${kind}.use`)}
          isBusy={activation.isPending}
          onPress={enableBiometrics}
        />
        <Button size="small" variant="text" label={t("lock.setup.notNow")} onPress={closePrompt} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  badge: { marginBottom: spacing.md },
});
