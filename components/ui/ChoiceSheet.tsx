import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  title: string;
  onClose: () => void;
}

/** A single-selection list that closes on selection. */
export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {choices.map((choice) => (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-label={choice.label}
              aria-checked={choice.value === value}
              isLarge
              onPress={() => selectValue(choice.value)}
            >
              <ListRow
                title={choice.label}
                accessory={choice.value === value && <Icon name="checkmark" color="brand" />}
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
