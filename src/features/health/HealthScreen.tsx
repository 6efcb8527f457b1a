import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Card } from "../../components/Card";
import { FeatureRow } from "../../components/FeatureRow";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { BackHeader } from "../../components/ScreenHeader";
import { Section } from "../../components/Section";
import { useI18n } from "../../i18n";
import { PermissionCard } from "./PermissionCard";
import { useHealthPermission } from "./useHealthPermission";

const FACTS = [
  { name: "scope", icon: "heart" },
  { name: "timing", icon: "clock" },
  { name: "readOnly", icon: "shield-check" },
] as const;

export function HealthScreen(): ReactElement {
  const { t } = useI18n();
  const query = useHealthPermission();
  return (
    <Screen header={<BackHeader title={t("health.title")} />}>
      <QueryView query={query} skeletonHeights={[256]}>
        {(permission) => <PermissionCard permission={permission} />}
      </QueryView>
      <Section title={t("health.factsTitle")}>
        <Card>
          {Platform.OS === "android" && (
            <FeatureRow
              icon="device-phone-mobile"
              title={t("health.androidStoreName")}
              description={t("health.androidStoreDescription")}
            />
          )}
          {FACTS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`health.facts.${name}.title`)}
              description={t(`health.facts.${name}.description`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
