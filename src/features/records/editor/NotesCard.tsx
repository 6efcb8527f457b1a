import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card, Divider } from "../../../components/Card";
import { FieldError } from "../../../components/FieldError";
import { Icon } from "../../../components/Icon";
import { PrivateTextInput } from "../../../components/PrivateTextInput";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { type Rating, RATINGS } from "../../../domain/record";
import { MAX_NOTES_LENGTH } from "../../../domain/recordValidation";
import { countCharacters } from "../../../domain/text";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { sizes, spacing, typography } from "../../../styles/tokens";
import { FieldHeading } from "./FieldHeading";
import type { SectionProps } from "./useRecordForm";

const COUNTER_THRESHOLD = MAX_NOTES_LENGTH * 0.9;

export function NotesCard({ draft, errors, updateDraft }: SectionProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const { haptics } = useServices();
  const characterCount = countCharacters(draft.notes.trim());

  function toggleRating(rating: Rating): void {
    haptics.playEffect("selection");
    updateDraft((current) => ({ ...current, rating: current.rating === rating ? null : rating }));
  }

  return (
    <Card style={styles.card}>
      <FieldHeading label={t("editor.rating")}>
        <View role="radiogroup" aria-label={t("editor.rating")} style={styles.hearts}>
          {RATINGS.map((rating) => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t("common.ratingValue", { rating })}
              aria-checked={rating === draft.rating}
              onPress={() => toggleRating(rating)}
              style={styles.heart}
            >
              {rating <= (draft.rating ?? 0) ? (
                <Icon name="heart-solid" size={32} color="accent" />
              ) : (
                <Icon name="heart" size={32} color="textDisabled" />
              )}
            </Touchable>
          ))}
        </View>
      </FieldHeading>
      <Divider />
      {/* No maxLength: it would cut pasted text and can split an emoji. */}
      <PrivateTextInput
        aria-label={t("editor.notes")}
        placeholder={t("editor.notesPlaceholder")}
        multiline
        textAlignVertical="top"
        value={draft.notes}
        onChangeText={(notes) => updateDraft((current) => ({ ...current, notes }))}
        style={styles.notes}
      />
      {characterCount >= COUNTER_THRESHOLD && (
        <Text variant="mono" color={errors.notes ? "danger" : "textMuted"} align="right">
          {`${formatNumber(characterCount)} / ${formatNumber(MAX_NOTES_LENGTH)}`}
        </Text>
      )}
      <FieldError
        message={errors.notes && t("editor.errors.notesTooLong", { max: MAX_NOTES_LENGTH })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md, paddingTop: spacing.sm },
  hearts: { flexDirection: "row", marginRight: -6 },
  heart: {
    alignItems: "center",
    height: sizes.touchTarget,
    justifyContent: "center",
    width: sizes.touchTarget,
  },
  notes: {
    lineHeight: typography.body.lineHeight,
    maxHeight: 200,
    minHeight: 52,
    paddingTop: spacing.xs,
  },
});
