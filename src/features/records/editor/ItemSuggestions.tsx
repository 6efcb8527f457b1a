import type { ReactElement } from "react";

import { Chip, ChipRow } from "../../../components/Chip";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import { type ListItem, type ListKind, validateName } from "../../../domain/listItem";
import { useI18n } from "../../../i18n";

const SUGGESTION_KEYS = ["first", "second", "third", "fourth"] as const;

interface ItemSuggestionsProps {
  kind: ListKind;
  existingItems: ListItem[];
  onAdd: (name: string) => void;
}

/** Offers names for an empty list. A suggestion becomes an item only when it is tapped. */
export function ItemSuggestions({
  kind,
  existingItems,
  onAdd,
}: ItemSuggestionsProps): ReactElement | null {
  const { t } = useI18n();
  if (kind === "partner") {
    return (
      <Text variant="label" color="textMuted" align="center">
        {t("editor.emptyList")}
      </Text>
    );
  }

  const names = SUGGESTION_KEYS.map((key) => t(`editor.suggestions.${kind}.${key}`)).filter(
    (name) => validateName(name, existingItems).status === "valid",
  );
  if (names.length === 0) return null;

  return (
    <Section title={t("editor.suggestionsTitle")}>
      <ChipRow>
        {names.map((name) => (
          <Chip
            key={name}
            variant="dashed"
            leadingIcon="plus"
            label={name}
            onPress={() => onAdd(name)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
