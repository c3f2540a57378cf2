import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { NumericField } from '@/components/ui/NumericField';
import { Sheet } from '@/components/ui/Sheet';
import { useLengthInput, type LengthInputOptions } from '@/hooks/useNumericInput';

interface LengthRowProps {
  title: string;
  lengthMm: number;
  range: LengthInputOptions;
  onChange: (lengthMm: number) => void;
}

function LengthSheet({
  title,
  lengthMm,
  range,
  onChange,
  onClose,
}: LengthRowProps & { onClose: () => void }): ReactElement {
  const input = useLengthInput(lengthMm, range);

  function saveLength(): void {
    if (input.value === null) return;
    onChange(input.value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={input.isEdited}
      footer={<Button label="Save" isDisabled={input.value === null} onPress={saveLength} />}
    >
      <NumericField label="Size" input={input} autoFocus onSubmit={saveLength} />
    </Sheet>
  );
}

/** A row that shows a length and opens a sheet to change it. */
export function LengthRow(props: LengthRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { initialText } = useLengthInput(props.lengthMm, props.range);
  return (
    <>
      <ListRow title={props.title} value={initialText} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <LengthSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
