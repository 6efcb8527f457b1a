import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { FeatureRow } from "../../components/FeatureRow";
import { WriteError } from "../../components/FieldError";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { SelectionMark } from "../../components/SelectionMark";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { useSettingsMutation } from "../../hooks/useSettings";
import { useI18n } from "../../i18n";
import { corners, spacing } from "../../styles/tokens";
import { LegalSheet } from "../legal";

export function AgeGateScreen(): ReactElement {
  const { t } = useI18n();
  const settingsMutation = useSettingsMutation();
  const [isAdult, setIsAdult] = useState(false);
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);

  return (
    <Screen>
      <View style={styles.introduction}>
        <Logo width={124} />
        <View style={styles.titles}>
          <Text role="heading" variant="display">
            {t("onboarding.title")}
          </Text>
          <Text color="textSecondary">{t("onboarding.introduction")}</Text>
        </View>
        <FeatureRow
          icon="device-phone-mobile"
          title={t("onboarding.localTitle")}
          description={t("onboarding.localDescription")}
        />
        <FeatureRow
          icon="hand-raised"
          title={t("onboarding.careTitle")}
          description={t("onboarding.careDescription")}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-label={t("onboarding.ageConfirmation")}
        aria-checked={isAdult}
        onPress={() => setIsAdult(!isAdult)}
        style={styles.confirmation}
      >
        <SelectionMark shape="square" isChecked={isAdult} />
        <Text>{t("onboarding.ageConfirmation")}</Text>
      </Touchable>
      <WriteError error={settingsMutation.error} />
      <View>
        <Button
          label={t("common.continue")}
          isDisabled={!isAdult}
          onPress={() => settingsMutation.mutate({ ageConfirmed: true })}
        />
        <Button
          size="small"
          variant="text"
          label={t("onboarding.readDisclaimer")}
          onPress={() => setIsDisclaimerOpen(true)}
        />
      </View>
      <LegalSheet
        document="disclaimer"
        isOpen={isDisclaimerOpen}
        onClose={() => setIsDisclaimerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: {
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  titles: { gap: spacing.md, paddingVertical: spacing.xs },
  confirmation: {
    ...corners.card,
    alignItems: "center",
    backgroundColor: theme.colors.surface,
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.lg,
  },
}));
