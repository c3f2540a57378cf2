import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NameField } from '@/components/ui/NameField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { updateProject } from '@/domain/plan/edits/updateProject';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '@/domain/plan/limits';
import { useFormFields } from '@/hooks/useFormFields';
import { useEditPlan, useOpenPlan } from '@/hooks/useOpenPlan';

const OPTIONAL_FIELDS = [
  { key: 'address', label: 'Address', maxLength: MAX_ADDRESS_LENGTH },
  { key: 'clientName', label: 'Client', maxLength: MAX_NAME_LENGTH },
  { key: 'preparedBy', label: 'Prepared by', maxLength: MAX_NAME_LENGTH },
] as const;

/** Edits the text of the title block. */
export function ProjectDetailsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, address, clientName, preparedBy } = useOpenPlan().project;
  const editPlan = useEditPlan();
  const { fields, isEdited, setFields } = useFormFields({ name, address, clientName, preparedBy });

  function saveDetails(): void {
    editPlan((plan) => updateProject(plan, fields));
    onClose();
  }

  return (
    <Sheet
      title="Name and details"
      onClose={onClose}
      hasUnsavedChanges={isEdited}
      footer={<Button label="Save" isDisabled={fields.name === ''} onPress={saveDetails} />}
    >
      <NameField name={fields.name} onChange={(newName) => setFields({ name: newName })} />
      {OPTIONAL_FIELDS.map(({ key, label, maxLength }) => (
        <TextField
          key={key}
          label={label}
          initialText={fields[key]}
          onChangeText={(text) => setFields({ [key]: text.trim() })}
          maxLength={maxLength}
          autoCapitalize="words"
          returnKeyType="done"
        />
      ))}
    </Sheet>
  );
}
