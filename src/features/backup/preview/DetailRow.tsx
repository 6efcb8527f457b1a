import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { VirtualizedListGroup } from "../../../components/VirtualizedListGroup";
import { useI18n } from "../../../i18n";

/** Up to this many entries, the sheet is as tall as its content. */
const MAX_STATIC_ENTRY_COUNT = 8;

interface DetailRowProps<Entry> {
  label: string;
  hint?: string;
  isDanger?: boolean;
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactElement;
}

/** A row that counts `entries` and lists them in a sheet. Without entries it renders nothing. */
export function DetailRow<Entry>(props: DetailRowProps<Entry>): ReactElement | null {
  const { label, hint, isDanger, entries, renderEntry } = props;
  const { formatNumber } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const isVirtualized = entries.length > MAX_STATIC_ENTRY_COUNT;
  if (entries.length === 0) return null;

  return (
    <>
      <ListRow
        label={label}
        value={formatNumber(entries.length)}
        isDanger={isDanger}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        hasVirtualizedList={isVirtualized}
        onClose={() => setIsOpen(false)}
      >
        {hint !== undefined && (
          <Text variant="label" color="textMuted" style={styles.hint}>
            {hint}
          </Text>
        )}
        {isVirtualized ? (
          <VirtualizedListGroup items={entries} renderRow={renderEntry} tabIndex={0} />
        ) : (
          <ListGroup>
            {entries.map((entry, index) => (
              <View key={index}>{renderEntry(entry)}</View>
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 0 },
});
