import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { BackHeader } from "../../../components/ScreenHeader";
import { Section } from "../../../components/Section";
import { Sheet } from "../../../components/Sheet";
import { useI18n } from "../../../i18n";
import { spacing } from "../../../styles/tokens";
import { DeleteAllDataRow } from "../../lock";
import { ExportStatus } from "./ExportStatus";
import { NewPasswordForm } from "./NewPasswordForm";
import { SummaryCard } from "./SummaryCard";
import { useExport } from "./useExport";
import { useForegroundVerification } from "./useForegroundVerification";
import { useRecordCount } from "./useRecordCount";

export function DataScreen(): ReactElement {
  const { t } = useI18n();
  const { verifyOwner, renewVerification } = useForegroundVerification();
  const recordCountQuery = useRecordCount(null);
  const exportState = useExport();
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);

  async function exportPlainFile(format: "json" | "csv"): Promise<void> {
    if (await verifyOwner()) exportState.startExport({ format });
  }

  async function exportBackup(password: string): Promise<void> {
    if (!(await renewVerification())) return;
    setIsPasswordSheetOpen(false);
    exportState.startExport({ format: "backup", password });
  }

  return (
    <Screen header={<BackHeader title={t("settings.yourData")} />}>
      <QueryView query={recordCountQuery} skeletonHeights={[300]}>
        {(recordCount) => (
          <SummaryCard
            recordCount={recordCount}
            onBackUp={() => void verifyOwner().then(setIsPasswordSheetOpen)}
          />
        )}
      </QueryView>
      {exportState.format === "backup" && <ExportStatus state={exportState} />}
      <Section title={t("backup.export.plainSection")}>
        <ListGroup>
          <ListRow
            icon="arrow-up-tray"
            label={t("backup.export.json")}
            onPress={() => void exportPlainFile("json")}
          />
          <ListRow
            icon="table-cells"
            label={t("backup.export.csv")}
            value={t("backup.export.csvValue")}
            onPress={() => void exportPlainFile("csv")}
          />
        </ListGroup>
        {exportState.format !== "backup" && <ExportStatus state={exportState} />}
      </Section>
      <Section title={t("backup.import.title")}>
        <ListGroup>
          <ListRow
            icon="arrow-down-tray"
            label={t("backup.import.open")}
            onPress={() => router.navigate("/import")}
          />
        </ListGroup>
      </Section>
      {exportState.progress === null && (
        <View style={styles.deletion}>
          <ListGroup>
            <DeleteAllDataRow />
          </ListGroup>
        </View>
      )}
      <Sheet
        isOpen={isPasswordSheetOpen}
        title={t("backup.export.backUp")}
        onClose={() => setIsPasswordSheetOpen(false)}
      >
        <NewPasswordForm onSubmit={(password) => void exportBackup(password)} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletion: { paddingTop: spacing.md },
});
