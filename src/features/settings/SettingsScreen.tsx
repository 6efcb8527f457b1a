import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { TitleHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { getEffectiveTheme } from "../../domain/settings";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useServices } from "../../hooks/useServices";
import { useSetting } from "../../hooks/useSettings";
import { useI18n } from "../../i18n";
import { LANGUAGE_NAMES } from "../../i18n/language";
import { HealthRow } from "../health";
import { DeleteAllDataRow, PrivacySection } from "../lock";
import { MembershipBanner } from "../membership";
import { FeedbackRow } from "./FeedbackRow";

export function SettingsScreen(): ReactElement {
  const { t, language } = useI18n();
  const { appInfo } = useServices();
  const theme = getEffectiveTheme(useSetting("theme"), useMembershipAccess());

  return (
    <Screen header={<TitleHeader title={t("common.tabs.settings")} />} hasTabBar>
      <MembershipBanner />
      <Section title={t("settings.sections.diary")}>
        <ListGroup>
          <ListRow
            icon="tag"
            label={t("settings.lists")}
            onPress={() => router.navigate("/lists")}
          />
          <ListRow
            icon="squares-plus"
            label={t("settings.customFields")}
            onPress={() => router.navigate("/custom-fields")}
          />
          <HealthRow />
        </ListGroup>
      </Section>
      <PrivacySection />
      <Section title={t("settings.sections.appearance")}>
        <ListGroup>
          <ListRow
            icon="swatch"
            label={t("settings.theme.title")}
            value={t(`settings.theme.names.${theme}`)}
            onPress={() => router.navigate("/theme")}
          />
          <ListRow
            icon="language"
            label={t("settings.language.title")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => router.navigate("/language")}
          />
        </ListGroup>
      </Section>
      <Section title={t("settings.sections.data")}>
        <ListGroup>
          <ListRow
            icon="shield-check"
            label={t("settings.yourData")}
            value={t("settings.yourDataValue")}
            onPress={() => router.navigate("/data")}
          />
          <DeleteAllDataRow />
        </ListGroup>
      </Section>
      <Section title={t("settings.sections.about")}>
        <ListGroup>
          <FeedbackRow />
          <ListRow
            icon="information-circle"
            label={t("legal.disclaimer.title")}
            onPress={() => router.navigate("/disclaimer")}
          />
          <ListRow
            icon="eye-slash"
            label={t("legal.privacy.title")}
            onPress={() => router.navigate("/privacy")}
          />
          <ListRow
            icon="document-text"
            label={t("legal.terms.title")}
            onPress={() => router.navigate("/terms")}
          />
        </ListGroup>
      </Section>
      <Text variant="mono" color="textMuted" align="center">
        {t("settings.version", { version: appInfo.appVersion })}
      </Text>
    </Screen>
  );
}
