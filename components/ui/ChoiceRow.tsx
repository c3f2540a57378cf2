import { useState, type ReactElement } from 'react';
import { getChoiceLabel, type ChoiceProps } from './choices';
import { ChoiceSheet } from './ChoiceSheet';
import { ListRow, type RowLabelProps } from './ListRow';

/** A row that shows the current choice and opens a sheet to change it. */
export function ChoiceRow<Value>({
  choices,
  value,
  onChange,
  ...labelProps
}: RowLabelProps & ChoiceProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        {...labelProps}
        value={getChoiceLabel(choices, value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={labelProps.title}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
