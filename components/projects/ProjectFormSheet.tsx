import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { NameField } from '@/components/ui/NameField';
import { getScaleChoices, PAPER_CHOICES, UNITS_CHOICES } from '@/components/ui/planChoices';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { Sheet } from '@/components/ui/Sheet';
import type { TextFieldHandle } from '@/components/ui/TextField';
import { getNearestScaleDenominator } from '@/domain/units/counterparts';
import type { Units } from '@/domain/units/units';
import type { ProjectFields } from '@/hooks/projects/useProjectActions';
import { useFormFields } from '@/hooks/useFormFields';

interface ProjectFormSheetProps {
  title: string;
  initialFields: ProjectFields;
  /** Called after onClose, so it may navigate. */
  onSave: (fields: ProjectFields) => void;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function ProjectFormSheet({
  title,
  initialFields,
  onSave,
  onClose,
  children,
}: ProjectFormSheetProps): ReactElement {
  const { fields, isEdited, setFields } = useFormFields(initialFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const nameFieldRef = useRef<TextFieldHandle>(null);

  function changeUnits(units: Units): void {
    setFields({
      units,
      scaleDenominator: getNearestScaleDenominator(fields.scaleDenominator, units),
    });
  }

  function submitForm(): void {
    if (fields.name === '') {
      setWasSubmitted(true);
      nameFieldRef.current?.focus();
      return;
    }
    onClose();
    onSave(fields);
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isEdited}
      footer={<Button label="Save" onPress={submitForm} />}
      onClose={onClose}
    >
      <NameField
        ref={nameFieldRef}
        placeholder="Address or job name"
        name={fields.name}
        onChange={(name) => setFields({ name })}
        isErrorVisible={wasSubmitted}
        selectTextOnFocus={false}
      />
      <SegmentedField
        label="Units"
        choices={UNITS_CHOICES}
        value={fields.units}
        onChange={changeUnits}
      />
      <RowGroup>
        <ChoiceRow
          title="Scale"
          choices={getScaleChoices(fields.units)}
          value={fields.scaleDenominator}
          onChange={(scaleDenominator) => setFields({ scaleDenominator })}
        />
        <ChoiceRow
          title="Paper"
          choices={PAPER_CHOICES}
          value={fields.paperSize}
          onChange={(paperSize) => setFields({ paperSize })}
        />
      </RowGroup>
      {children}
    </Sheet>
  );
}
