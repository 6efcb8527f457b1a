import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { RecordCard } from "../../components/RecordCard";
import { SectionHeading } from "../../components/Section";
import { useToday } from "../../hooks/useToday";
import { useI18n } from "../../i18n";
import { formatRelativeDay } from "../../i18n/relativeDay";
import { contentColumn, spacing } from "../../styles/tokens";
import { groupRecordsByDay, type HistoryRow } from "./historyRows";
import type { HistoryResult } from "./useHistory";

/** How many screens before the end the next page is requested. */
const PRELOAD_SCREEN_COUNT = 1.5;

interface RecordListProps {
  result: HistoryResult;
  bottomPadding: number;
  onEndReached: () => void;
}

export function RecordList({ result, bottomPadding, onEndReached }: RecordListProps): ReactElement {
  const i18n = useI18n();
  const today = useToday();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const criteriaKey = JSON.stringify(result.criteria);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    return (
      <View style={styles.row}>
        {row.type === "day" ? (
          <SectionHeading title={formatRelativeDay(i18n, row.day, today)} />
        ) : (
          <RecordCard
            record={row.record}
            searchTerm={result.criteria.searchTerm}
            onPress={() => router.navigate(`/record/${row.record.id}`)}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="historyList"
      data={groupRecordsByDay(result.records)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={onEndReached}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a new record would be inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: Math.max(bottomPadding, keyboardHeight) }}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...contentColumn, paddingBottom: spacing.sm },
});
