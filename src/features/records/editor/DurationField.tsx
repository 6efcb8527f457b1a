import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipRow } from "../../../components/Chip";
import { FieldError } from "../../../components/FieldError";
import { FieldFrame } from "../../../components/FieldFrame";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { getDraftDuration, setDraftDuration } from "../../../domain/recordDraft";
import { useServices } from "../../../hooks/useServices";
import { useI18n } from "../../../i18n";
import { getNumberError } from "../../../i18n/numberError";
import { corners, fonts, spacing, typography } from "../../../styles/tokens";
import { FieldHeading } from "./FieldHeading";
import type { SectionProps } from "./useRecordForm";

const COMMON_DURATIONS_MIN = [10, 20, 30, 45, 60];
const INPUT_WIDTH = 52;

export function DurationField({ draft, errors, updateDraft }: SectionProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const { clock } = useServices();
  const { fontScale } = useWindowDimensions();
  const error = getNumberError(t, "durationMin", errors);

  function setDuration(text: string): void {
    updateDraft((current) => setDraftDuration(current, text, clock.getNow()));
  }

  return (
    <>
      <FieldHeading icon="clock" label={t("record.duration")}>
        <FieldFrame
          aria-label={t("record.duration")}
          inputMode="numeric"
          selectTextOnFocus
          value={draft.durationMin}
          onChangeText={setDuration}
          hasError={error !== undefined}
          frameStyle={styles.frame}
          style={styles.input(INPUT_WIDTH * fontScale)}
          trailing={
            <Text variant="label" color="textMuted">
              {t("common.minuteUnit")}
            </Text>
          }
        />
      </FieldHeading>
      {draft.isFromTimer && draft.durationMin === "" && (
        <Notice message={t("editor.forgottenTimer")} />
      )}
      <FieldError message={error} />
      <ChipRow>
        {COMMON_DURATIONS_MIN.map((count) => (
          <Chip
            key={count}
            role="radio"
            isFlexible
            label={formatNumber(count)}
            accessibilityLabel={t("common.minutes", { count })}
            isSelected={count === getDraftDuration(draft)}
            onPress={() => setDuration(String(count))}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...corners.day,
    alignItems: "center",
    flexDirection: "row",
    gap: 6,
    paddingRight: spacing.md,
  },
  input: (width: number) => ({
    fontFamily: fonts.medium,
    fontSize: typography.title.fontSize,
    minHeight: 42,
    textAlign: "right",
    width,
  }),
});
