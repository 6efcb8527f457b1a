import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getDayPart } from "../domain/dates";
import type { RecordSummary } from "../domain/record";
import { useI18n } from "../i18n";
import { corners, spacing } from "../styles/tokens";
import { Avatar } from "./Avatar";
import { RatingHearts } from "./Rating";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RecordCardProps {
  record: RecordSummary;
  /** Without it the card is static, as in a preview. */
  onPress?: () => void;
  /** Renders each piece of the user's own text, for example with a search match highlighted. */
  renderUserText?: (text: string) => ReactNode;
}

export function RecordCard({
  record,
  onPress,
  renderUserText = (text) => text,
}: RecordCardProps): ReactElement {
  const { t, formatTime } = useI18n();
  const { rating, notes, items } = record;
  const start = new Date(record.startAt);
  const partners = items.filter((item) => item.kind === "partner");
  const placeName = items.find((item) => item.kind === "place")?.name;
  const partnerNames = partners.map(({ name }) => name).join(t("common.listSeparator"));
  const title = partnerNames || t(`common.dayPart.${getDayPart(start.getHours())}`);
  const figures = [formatTime(start), t("common.minutes", { count: record.durationMin })];
  const ratingText = rating && t("common.ratingValue", { rating });
  const label = [title, ...figures, placeName, ratingText, notes].filter(Boolean).join(", ");

  const content = (
    <>
      <View style={styles.summary}>
        <Avatar item={partners[0]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {partnerNames ? renderUserText(title) : title}
            </Text>
            {rating && <RatingHearts rating={rating} />}
          </View>
          <Text variant="mono" color="textMuted">
            {figures.join(" · ")}
            {placeName && <> · {renderUserText(placeName)}</>}
          </Text>
        </View>
      </View>
      {notes !== "" && (
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {renderUserText(notes)}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    ...corners.card,
    backgroundColor: theme.colors.surface,
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  summary: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "space-between",
  },
}));
