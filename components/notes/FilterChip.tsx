import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { getChoiceLabel, type ChoiceProps } from '@/components/ui/choices';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';

interface FilterChipProps<Value> extends ChoiceProps<Value | null> {
  title: string;
}

/** Shows title while value is null, which matches everything, and otherwise the chosen label. */
export function FilterChip<Value>({
  title,
  choices,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = getChoiceLabel(choices, value);
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}, ${selectedLabel ?? 'All'}`}
        icon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          choices={[{ value: null, label: 'All' }, ...choices]}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
