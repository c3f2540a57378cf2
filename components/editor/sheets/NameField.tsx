import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/domain/plan/limits';

interface NameFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'> {
  name: string;
  /** Receives the trimmed text, which is invalid when empty. */
  onChange: (name: string) => void;
}

export function NameField({ name, onChange, ...fieldProps }: NameFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      label="Name"
      initialText={name}
      onChangeText={(text) => onChange(text.trim())}
      error={name === '' ? 'Name required' : undefined}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
