import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { WriteError } from "../../components/FieldError";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { BackHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import {
  COLOR_SCHEME_PREFERENCES,
  getEffectiveTheme,
  isPremiumTheme,
  THEME_NAMES,
} from "../../domain/settings";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useSetting, useSettingsMutation } from "../../hooks/useSettings";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { useMembershipGate } from "../membership";
import { ThemeOption } from "./ThemeOption";

export function ThemeScreen(): ReactElement {
  const { t } = useI18n();
  const isMember = useMembershipAccess();
  const runAsMember = useMembershipGate();
  const storedTheme = useSetting("theme");
  const selectedScheme = useSetting("colorScheme");
  const mutation = useSettingsMutation();
  const effectiveTheme = getEffectiveTheme(storedTheme, isMember);

  return (
    <Screen header={<BackHeader title={t("settings.theme.title")} />}>
      <SegmentedControl
        label={t("settings.theme.colorSchemeLabel")}
        segments={COLOR_SCHEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.theme.colorScheme.${value}`),
        }))}
        selectedValue={selectedScheme}
        onSelect={(colorScheme) => mutation.mutate({ colorScheme })}
      />
      <WriteError error={mutation.error} />
      {storedTheme !== effectiveTheme && (
        <Notice
          message={t("settings.theme.lapsed", { name: t(`settings.theme.names.${storedTheme}`) })}
        />
      )}
      <View role="radiogroup" aria-label={t("settings.theme.title")} style={styles.grid}>
        {THEME_NAMES.map((theme) => {
          const isLocked = isPremiumTheme(theme) && !isMember;
          const selectTheme = (): void => mutation.mutate({ theme });
          return (
            <ThemeOption
              key={theme}
              name={theme}
              isSelected={theme === effectiveTheme}
              isLocked={isLocked}
              onPress={() => (isLocked ? runAsMember(selectTheme) : selectTheme())}
            />
          );
        })}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -6, rowGap: spacing.md },
});
