import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { IconBadge } from "../../components/IconBadge";
import { CUSTOM_FIELD_TYPES, type CustomField } from "../../domain/customField";
import { useMembershipAccess } from "../../hooks/useMembershipAccess";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";

export type FieldTemplate = Pick<CustomField, "label" | "type">;

export function EmptyFields({
  onAdd,
}: {
  onAdd: (template?: FieldTemplate) => void;
}): ReactElement {
  const { t } = useI18n();
  const isMember = useMembershipAccess();
  return (
    <EmptyState
      illustration={<IconBadge icon="squares-plus" size={72} />}
      title={t("customFields.emptyTitle")}
      message={t("customFields.emptyMessage")}
    >
      <Button
        size="small"
        icon={isMember ? undefined : "lock-closed"}
        label={t("customFields.add")}
        onPress={() => onAdd()}
      />
      <ChipRow style={styles.suggestions}>
        {CUSTOM_FIELD_TYPES.map((type) => {
          const label = t(`customFields.suggestions.${type}`);
          return (
            <Chip
              key={type}
              variant="dashed"
              leadingIcon="plus"
              label={label}
              accessibilityLabel={t("editor.addNamed", { name: label })}
              onPress={() => onAdd({ label, type })}
            />
          );
        })}
      </ChipRow>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  suggestions: { justifyContent: "center", marginTop: spacing.xl },
});
