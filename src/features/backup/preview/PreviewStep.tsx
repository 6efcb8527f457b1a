import { type ReactElement, useState } from "react";

import { Button } from "../../../components/Button";
import { WriteError } from "../../../components/FieldError";
import { ListGroup } from "../../../components/ListGroup";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { useI18n } from "../../../i18n";
import type { CsvOptions } from "../csv/readCsvSource";
import { ImportFrame } from "../import/ImportFrame";
import { StepHeading } from "../import/StepHeading";
import type { ImportSource } from "../source/importSource";
import { ColumnsRow, ColumnsSheet } from "./ColumnsSheet";
import { FirstRecord } from "./FirstRecord";
import type { ImportPreview } from "./importPreview";
import { PlanRows } from "./PlanRows";
import { QuestionSection } from "./QuestionSection";

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  /** Set while `preview` is being computed again for changed `options`. */
  isOutdated: boolean;
  options: CsvOptions;
  importError: unknown;
  onChangeOptions: (options: CsvOptions) => void;
  onImport: (source: ImportSource) => void;
  onPick: () => void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { preview, options, onChangeOptions } = props;
  const { t } = useI18n();
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const { records, items, fields } = preview.plan.additions;
  const count = records.length;
  const isCsv = preview.source.format === "csv";
  const needsDateColumn = isCsv && !options.mapping.some(({ target }) => target === "date");
  const questionCount = needsDateColumn ? 1 : preview.openQuestions.length;
  const hasAdditions = count + items.length + fields.length > 0;

  function getTitle(): string {
    if (needsDateColumn) return t("backup.preview.needsDateTitle");
    if (count > 0) return t("backup.preview.title", { count });
    return t(questionCount > 0 ? "backup.preview.needsAnswerTitle" : "backup.preview.emptyTitle");
  }

  function getStatusMessage(): string {
    if (questionCount > 0) return t("backup.preview.openQuestions", { count: questionCount });
    return t(hasAdditions ? "backup.preview.ready" : "backup.preview.nothingNew");
  }

  const footer = (
    <>
      <WriteError error={props.importError} />
      {hasAdditions ? (
        <Button
          label={
            count > 0 ? t("backup.preview.confirm", { count }) : t("backup.preview.confirmLists")
          }
          isDisabled={questionCount > 0}
          isBusy={props.isOutdated}
          onPress={() => props.onImport(preview.source)}
        />
      ) : (
        <Button
          variant="secondary"
          label={t("backup.import.chooseAnother")}
          onPress={props.onPick}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t("backup.import.onlyAdds")}
      </Text>
    </>
  );

  return (
    <ImportFrame footer={footer}>
      <StepHeading fileName={props.fileName} title={getTitle()} message={getStatusMessage()} />
      {needsDateColumn && (
        <Notice
          message={t("backup.columns.needsDate")}
          action={{
            label: t("backup.columns.chooseDate"),
            onPress: () => setIsColumnsSheetOpen(true),
          }}
        />
      )}
      {preview.questions.map((question) => (
        <QuestionSection
          key={question.name}
          question={question}
          answers={options.answers}
          onChange={(answers) => onChangeOptions({ ...options, answers })}
        />
      ))}
      <ListGroup>
        {!needsDateColumn && <PlanRows preview={preview} />}
        {isCsv && (
          <ColumnsRow mapping={options.mapping} onPress={() => setIsColumnsSheetOpen(true)} />
        )}
      </ListGroup>
      <FirstRecord preview={preview} />
      <ColumnsSheet
        isOpen={isColumnsSheetOpen}
        mapping={options.mapping}
        // An answer about one column's format does not hold for another column.
        onChange={(mapping) => onChangeOptions({ mapping, answers: {} })}
        onClose={() => setIsColumnsSheetOpen(false)}
      />
    </ImportFrame>
  );
}
