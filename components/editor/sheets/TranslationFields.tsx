import type { ReactElement } from 'react';
import type { Choice } from '@/components/ui/choices';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumericField } from '@/components/ui/NumericField';
import { SegmentedField } from '@/components/ui/SegmentedField';
import type { AxisInput, TranslationInput } from '@/hooks/editor/useTranslationInput';

interface AxisFieldsProps {
  label: string;
  negativeLabel: string;
  positiveLabel: string;
  input: AxisInput;
}

function AxisFields({ label, negativeLabel, positiveLabel, input }: AxisFieldsProps): ReactElement {
  const choices: Choice<number>[] = [
    { value: -1, label: negativeLabel },
    { value: 1, label: positiveLabel },
  ];
  return (
    <FieldRow>
      <SegmentedField label={label} choices={choices} value={input.sign} onChange={input.setSign} />
      <NumericField
        label={`${input.sign < 0 ? negativeLabel : positiveLabel} by`}
        input={input.distance}
      />
    </FieldRow>
  );
}

export function TranslationFields({ input }: { input: TranslationInput }): ReactElement {
  return (
    <>
      <AxisFields label="Horizontal" negativeLabel="Left" positiveLabel="Right" input={input.x} />
      <AxisFields label="Vertical" negativeLabel="Up" positiveLabel="Down" input={input.y} />
    </>
  );
}
