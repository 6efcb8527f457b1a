import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar } from "../../components/Avatar";
import { Divider } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { CountedListItem } from "../../domain/listItem";
import { useI18n } from "../../i18n";
import { corners, sizes, spacing } from "../../styles/tokens";

export interface ItemRowProps {
  item: CountedListItem;
  /** The first and last rows of a group draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onEdit: (item: CountedListItem) => void;
  onUnarchive: (item: CountedListItem) => void;
}

export function ItemRow({
  item,
  isFirst,
  isLast,
  onEdit,
  onUnarchive,
}: ItemRowProps): ReactElement {
  const { t } = useI18n();
  const countText = t("common.recordCount", { count: item.recordCount });

  return (
    <View style={styles.card(isFirst, isLast)}>
      {!isFirst && <Divider />}
      <View style={styles.controls}>
        <Touchable
          aria-label={`${item.name}, ${countText}`}
          onPress={() => onEdit(item)}
          style={styles.summary}
        >
          <View style={item.archived && styles.archivedAvatar}>
            <Avatar item={item} size={40} />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" color={item.archived ? "textSecondary" : "textPrimary"}>
              {item.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {countText}
            </Text>
          </View>
          {!item.archived && <Icon name="chevron-right" size={16} color="textSecondary" />}
        </Touchable>
        {item.archived && (
          <Touchable
            aria-label={t("lists.unarchiveNamed", { name: item.name })}
            onPress={() => onUnarchive(item)}
            style={styles.unarchive}
          >
            <Text variant="labelStrong" color="accent" align="right">
              {t("common.itemName.unarchive")}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isFirst: boolean, isLast: boolean) => ({
    backgroundColor: theme.colors.surface,
    borderBottomLeftRadius: isLast ? corners.card.borderRadius : 0,
    borderBottomRightRadius: isLast ? corners.card.borderRadius : 0,
    borderCurve: "continuous",
    borderTopLeftRadius: isFirst ? corners.card.borderRadius : 0,
    borderTopRightRadius: isFirst ? corners.card.borderRadius : 0,
    paddingHorizontal: spacing.lg,
  }),
  controls: { flexDirection: "row", gap: spacing.sm },
  summary: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: 11,
  },
  archivedAvatar: { opacity: 0.7 },
  texts: { flex: 1 },
  unarchive: { justifyContent: "center", maxWidth: "45%", minWidth: sizes.touchTarget },
}));
