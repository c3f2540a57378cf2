import { useState } from 'react';
import { applyChanges } from '@/domain/plan/recordLists';

interface FormFields<Fields> {
  fields: Fields;
  /** True while any field differs from its initial value. */
  isEdited: boolean;
  setFields: (changes: Partial<Fields>) => void;
}

/** The unsaved values of a form. */
export function useFormFields<Fields extends object>(initialFields: Fields): FormFields<Fields> {
  const [changes, setChanges] = useState<Partial<Fields>>({});
  const fields = applyChanges(initialFields, changes);
  return {
    fields,
    isEdited: fields !== initialFields,
    setFields: (newChanges) => setChanges((oldChanges) => ({ ...oldChanges, ...newChanges })),
  };
}
