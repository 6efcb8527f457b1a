import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getDayPart } from "../domain/dates";
import type { RecordSummary } from "../domain/record";
import { containsTerm, getMatchExcerpt } from "../domain/search";
import { useI18n } from "../i18n";
import { corners, spacing } from "../styles/tokens";
import { Avatar } from "./Avatar";
import { HighlightedText } from "./HighlightedText";
import { MatchingDetails } from "./MatchingDetails";
import { RatingHearts } from "./Rating";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RecordCardProps {
  record: RecordSummary;
  /** Without it the card is static, as in a preview. */
  onPress?: () => void;
  /** The output of `toSearchTerm`. Whichever text of the record matches is shown, highlighted. */
  searchTerm?: string;
}

export function RecordCard({ record, onPress, searchTerm = "" }: RecordCardProps): ReactElement {
  const { t, formatTime } = useI18n();
  const { rating, items } = record;
  const start = new Date(record.startAt);
  const partners = items.filter((item) => item.kind === "partner");
  const placeName = items.find((item) => item.kind === "place")?.name;
  const partnerNames = partners.map(({ name }) => name).join(t("common.listSeparator"));
  const title = partnerNames || t(`common.dayPart.${getDayPart(start.getHours())}`);
  const figures = [formatTime(start), t("common.minutes", { count: record.durationMin })];
  const ratingText = rating && t("common.ratingValue", { rating });
  const excerpt = getMatchExcerpt(record.notes, searchTerm);
  const notes = excerpt ?? record.notes;
  const matchingDetails = items.filter(
    ({ kind, name }) => kind !== "partner" && kind !== "place" && containsTerm(name, searchTerm),
  );
  const detailNames = matchingDetails.map(({ name }) => name);
  const labelParts = [title, ...figures, placeName, ratingText, notes, ...detailNames];

  const content = (
    <>
      <View style={styles.summary}>
        <Avatar item={partners[0]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={searchTerm ? undefined : 2}>
              <HighlightedText text={title} searchTerm={partnerNames ? searchTerm : ""} />
            </Text>
            {rating && <RatingHearts rating={rating} />}
          </View>
          <Text variant="mono" color="textMuted">
            {figures.join(" · ")}
            {placeName && " · "}
            {placeName && <HighlightedText text={placeName} searchTerm={searchTerm} />}
          </Text>
        </View>
      </View>
      {notes !== "" && (
        <Text variant="label" color="textSecondary" numberOfLines={excerpt ? undefined : 2}>
          <HighlightedText text={notes} searchTerm={searchTerm} />
        </Text>
      )}
      {matchingDetails.length > 0 && (
        <MatchingDetails items={matchingDetails} searchTerm={searchTerm} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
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
