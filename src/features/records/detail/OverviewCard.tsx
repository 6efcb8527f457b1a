import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "../../../components/Avatar";
import { Card, Divider } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { openFilteredRecords } from "../../../components/navigation";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { RecordDetail } from "../../../db/repositories/recordDetail";
import type { CountedListItem } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { Figures } from "./Figures";

function PartnerRow({ partner }: { partner: CountedListItem }): ReactElement {
  const { t } = useI18n();
  const countText = t("common.recordCount", { count: partner.recordCount });
  return (
    <Touchable
      aria-label={`${partner.name}, ${countText}`}
      onPress={() => openFilteredRecords({ itemIds: [partner.id] })}
      style={styles.partner}
    >
      <Avatar item={partner} />
      <View style={styles.partnerTexts}>
        <Text variant="title">{partner.name}</Text>
        <Text variant="label" color="textMuted">
          {countText}
        </Text>
      </View>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

export function OverviewCard({ record, items }: Omit<RecordDetail, "fields">): ReactElement {
  const { t } = useI18n();
  const partners = items.filter((item) => item.kind === "partner");
  const place = items.find((item) => item.kind === "place");
  const { protection } = record;

  const figures = [
    { label: t("record.duration"), value: t("common.minutes", { count: record.durationMin }) },
    place && {
      label: t("record.place"),
      value: place.name,
      onPress: () => openFilteredRecords({ itemIds: [place.id] }),
    },
    {
      label: t("record.protection"),
      value: t(`common.protection.${protection}`),
      onPress: () => openFilteredRecords({ protection }),
    },
  ];

  return (
    <Card>
      {partners.map((partner) => (
        <PartnerRow key={partner.id} partner={partner} />
      ))}
      {partners.length > 0 && <Divider />}
      <Figures figures={figures.filter((figure) => figure !== undefined)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  partner: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  partnerTexts: {
    alignItems: "center",
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginLeft: spacing.xs,
  },
});
