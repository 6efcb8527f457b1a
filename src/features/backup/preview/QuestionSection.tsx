import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Chip, ChipRow } from "../../../components/Chip";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { getDayStart } from "../../../domain/dates";
import { PROTECTION_METHODS } from "../../../domain/record";
import { type I18n, useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import type { CsvAnswers, CsvQuestion } from "../csv/csvQuestions";

const TIMES = ["08:00:00", "12:00:00", "15:00:00", "19:00:00", "22:00:00"];
const DURATIONS_MIN = [10, 15, 20, 30, 45, 60];

interface Choice {
  label: string;
  value: CsvAnswers[keyof CsvAnswers];
}

function listChoices({ t, formatDate, formatTime }: I18n, question: CsvQuestion): Choice[] {
  switch (question.name) {
    case "dateOrder":
      return question.readings.map(({ format, value }) => ({
        label: formatDate(getDayStart(value), "dayMonthYear"),
        value: format,
      }));
    case "durationFormat":
      return question.readings.map(({ format, value }) => ({
        label: t("common.minutes", { count: value }),
        value: format,
      }));
    case "time":
      return TIMES.map((value) => ({ label: formatTime(new Date(`2000-01-01T${value}`)), value }));
    case "durationMin":
      return DURATIONS_MIN.map((value) => ({
        label: t("common.minutes", { count: value }),
        value,
      }));
    case "protection":
      return PROTECTION_METHODS.map((value) => ({ label: t(`common.protection.${value}`), value }));
  }
}

interface QuestionSectionProps {
  question: CsvQuestion;
  answers: CsvAnswers;
  onChange: (answers: CsvAnswers) => void;
}

export function QuestionSection({
  question,
  answers,
  onChange,
}: QuestionSectionProps): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const example = "example" in question ? question.example : "";
  const title = t(`backup.questions.${question.name}`, { example });
  return (
    <Section title={title}>
      {"rowCount" in question && (
        <Text variant="label" color="textMuted" style={styles.hint}>
          {t("backup.questions.missing", { count: question.rowCount })}
        </Text>
      )}
      <ChipRow role="radiogroup" aria-label={title} style={styles.choices}>
        {listChoices(i18n, question).map(({ label, value }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={answers[question.name] === value}
            onPress={() => onChange({ ...answers, [question.name]: value })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: { paddingBottom: spacing.sm },
  hint: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
