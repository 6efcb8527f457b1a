import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "../../components/Button";
import { Card, Divider } from "../../components/Card";
import { FeatureRow } from "../../components/FeatureRow";
import { FieldError } from "../../components/FieldError";
import { navigateBack } from "../../components/navigation";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import type { MembershipPlan } from "../../domain/membership";
import { useServices } from "../../hooks/useServices";
import { useI18n } from "../../i18n";
import { ExtraList } from "./ExtraList";
import { MembershipHeader } from "./MembershipHeader";
import { MembershipLinks } from "./MembershipLinks";

interface ActiveMembershipProps {
  plan: MembershipPlan | null;
  onChangePlan: () => void;
}

/** Shows no renewal date: the entitlement has no real one on Google Play, and no renewal flag. */
export function ActiveMembership({ plan, onChangePlan }: ActiveMembershipProps): ReactElement {
  const { t } = useI18n();
  const { billing } = useServices();
  const manageMutation = useMutation({ mutationFn: () => billing.openSubscriptionManagement() });
  const isSubscription = plan !== "lifetime";

  return (
    <Screen header={<MembershipHeader onClose={navigateBack} />} footer={<MembershipLinks />}>
      <Text role="heading" variant="headline">
        {t("membership.active.title")}
      </Text>
      <Text color="textSecondary">{t("membership.active.message")}</Text>
      <Card>
        {plan && (
          <FeatureRow
            icon="check-circle"
            title={t(`membership.plans.${plan}.name`)}
            description={t(
              isSubscription ? "membership.active.billing" : "membership.plans.lifetime.renewal",
            )}
          />
        )}
        {!isSubscription && (
          <>
            <Divider />
            <Text variant="label" color="textMuted">
              {t("membership.active.subscriptionContinues")}
            </Text>
          </>
        )}
        <Button
          size="small"
          variant={isSubscription ? "primary" : "secondary"}
          label={t("membership.active.manage")}
          onPress={() => manageMutation.mutate()}
        />
        <FieldError message={manageMutation.error && t("membership.active.manageFailed")} />
        {isSubscription && (
          <Button
            size="small"
            variant="secondary"
            label={t("membership.active.changePlan")}
            onPress={onChangePlan}
          />
        )}
      </Card>
      <Section title={t("membership.active.included")}>
        <Card>
          <ExtraList />
        </Card>
      </Section>
    </Screen>
  );
}
