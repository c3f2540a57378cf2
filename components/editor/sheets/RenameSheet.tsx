import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NameField } from '@/components/ui/NameField';
import { Sheet } from '@/components/ui/Sheet';

interface RenameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: RenameSheetProps): ReactElement {
  const [name, setName] = useState(initialName);

  function saveName(): void {
    if (name === '') return;
    onSave(name);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={name !== initialName}
      footer={<Button label="Save" isDisabled={name === ''} onPress={saveName} />}
    >
      <NameField name={name} onChange={setName} autoFocus onSubmitEditing={saveName} />
    </Sheet>
  );
}
