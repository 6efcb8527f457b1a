import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/Button";
import { useI18n } from "../../i18n";
import { spacing } from "../../styles/tokens";
import { LegalSheet } from "../legal";

const DOCUMENTS = ["terms", "privacy"] as const;

/**
 * A row of `children` and the links to the terms and the privacy policy. They open as sheets,
 * because iOS would push their routes behind this modal.
 */
export function MembershipLinks({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useI18n();
  const [openDocument, setOpenDocument] = useState<(typeof DOCUMENTS)[number] | null>(null);
  return (
    <View style={styles.row}>
      {children}
      {DOCUMENTS.map((document) => (
        <Button
          key={document}
          size="small"
          variant="text"
          label={t(`membership.${document}`)}
          onPress={() => setOpenDocument(document)}
        />
      ))}
      <LegalSheet
        isOpen={openDocument !== null}
        document={openDocument ?? "terms"}
        onClose={() => setOpenDocument(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -spacing.md,
  },
});
