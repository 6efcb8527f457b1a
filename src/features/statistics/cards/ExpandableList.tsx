import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { useI18n } from "../../../i18n";

export const COLLAPSED_ENTRY_COUNT = 5;

interface ExpandableListProps<Entry> {
  entries: Entry[];
  renderEntry: (entry: Entry, index: number) => ReactElement;
}

/** Shows the first entries, and the rest after one tap. */
export function ExpandableList<Entry>({
  entries,
  renderEntry,
}: ExpandableListProps<Entry>): ReactElement {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <View>
      {visibleEntries.map(renderEntry)}
      {entries.length > COLLAPSED_ENTRY_COUNT && (
        <Button
          size="small"
          variant="accentText"
          label={
            isExpanded
              ? t("statistics.showFewer")
              : t("statistics.showAll", { count: entries.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
