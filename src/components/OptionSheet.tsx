import type { ReactElement } from "react";
import { View } from "react-native";

import { ListGroup } from "./ListGroup";
import { ChoiceRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Offers a short list of exclusive options, and closes on a choice. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map(({ value, label, description }) => (
            <ChoiceRow
              key={value}
              role="radio"
              label={label}
              description={description}
              isChecked={value === selectedValue}
              onPress={() => {
                onSelect(value);
                sheetProps.onClose();
              }}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
