import type { ReactElement } from "react";

import { Text } from "../../../components/Text";
import type { HistoryFilter } from "../../../domain/historyFilter";
import { PROTECTION_METHODS } from "../../../domain/record";
import type { Statistics } from "../../../domain/statistics";
import { useI18n } from "../../../i18n";
import { ChartCard } from "./ChartCard";
import { ShareChart } from "./ShareChart";

interface ShareCardProps {
  statistics: Statistics;
  onOpenRecords: (filter: HistoryFilter) => void;
}

export function ProtectionCard({ statistics, onOpenRecords }: ShareCardProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const { protectionCounts, recordCount } = statistics;
  const shares = PROTECTION_METHODS.map((protection) => ({
    label: t(`common.protection.${protection}`),
    recordCount: protectionCounts[protection],
    onPress: () => onOpenRecords({ protection }),
  }));
  return (
    <ChartCard title={t("statistics.shares.protection")}>
      <ShareChart
        shares={shares}
        totalCount={recordCount}
        centerLabel={formatNumber(recordCount)}
      />
    </ChartCard>
  );
}

export function PartnerCard({ statistics, onOpenRecords }: ShareCardProps): ReactElement | null {
  const { t } = useI18n();
  const partnerShares = statistics.items
    .filter(({ kind }) => kind === "partner")
    .map(({ id, name, recordCount }) => ({
      label: name,
      recordCount,
      onPress: () => onOpenRecords({ itemIds: [id] }),
    }));
  if (partnerShares.length === 0) return null;

  const noPartnerShare = {
    label: t("statistics.shares.noPartner"),
    recordCount: statistics.noPartnerCount,
    onPress: () => onOpenRecords({ hasNoPartner: true }),
  };
  return (
    <ChartCard title={t("common.listName.partner")} detail={t("statistics.shares.ofRecords")}>
      <ShareChart shares={[...partnerShares, noPartnerShare]} totalCount={statistics.recordCount} />
      {partnerShares.length > 1 && (
        <Text variant="caption" color="textMuted">
          {t("statistics.shares.partnerNote")}
        </Text>
      )}
    </ChartCard>
  );
}
