import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useI18n } from "../i18n";
import { corners, spacing } from "../styles/tokens";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { IconBadge } from "./IconBadge";

/** Draws one blank card per entry of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const { t } = useI18n();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {heights.map((height, index) => (
        <View key={index} style={styles.block(height)} />
      ))}
    </View>
  );
}

export function ReadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration={<IconBadge icon="exclamation-triangle" size={56} />}
      title={t("common.errors.readTitle")}
      message={t("common.errors.readMessage")}
    >
      <Button size="small" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, error state or data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ReadError onRetry={() => void query.refetch()} />;
  return query.data === undefined ? <Skeleton heights={skeletonHeights} /> : children(query.data);
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { gap: spacing.md },
  block: (height: number) => ({
    ...corners.card,
    backgroundColor: theme.colors.surface,
    height,
    opacity: 0.6,
  }),
}));
