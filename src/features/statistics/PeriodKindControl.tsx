import type { ReactElement } from "react";

import { type Segment, SegmentedControl } from "../../components/SegmentedControl";
import { PERIOD_KINDS, type PeriodKind } from "../../domain/period";
import { useI18n } from "../../i18n";

interface PeriodKindControlProps {
  kind: PeriodKind;
  isMember: boolean;
  onSelect: (kind: PeriodKind) => void;
}

export function PeriodKindControl({
  kind,
  isMember,
  onSelect,
}: PeriodKindControlProps): ReactElement {
  const { t } = useI18n();
  const segments = PERIOD_KINDS.map((value): Segment<PeriodKind> => {
    const label = t(`statistics.period.kind.${value}`);
    if (isMember || value === "week") return { value, label };
    const accessibilityLabel = t("common.membersOnly", { name: label });
    return { value, label, accessibilityLabel, icon: "lock-closed" };
  });
  return (
    <SegmentedControl
      role="tab"
      label={t("statistics.period.label")}
      segments={segments}
      selectedValue={kind}
      onSelect={onSelect}
    />
  );
}
