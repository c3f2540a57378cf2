import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '@/domain/plan/limits';
import { TextField, type TextFieldProps } from './TextField';

interface NameFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'placeholder' | 'autoFocus' | 'selectTextOnFocus' | 'onSubmitEditing'
> {
  label?: string;
  name: string;
  /** Receives the trimmed text, which is invalid when empty. */
  onChange: (name: string) => void;
  emptyError?: string;
  /** False until the first submission of a form whose name starts empty. */
  isErrorVisible?: boolean;
}

export function NameField({
  label = 'Name',
  name,
  onChange,
  emptyError = 'Name required',
  isErrorVisible = true,
  ...fieldProps
}: NameFieldProps): ReactElement {
  return (
    <TextField
      selectTextOnFocus
      {...fieldProps}
      label={label}
      initialText={name}
      onChangeText={(text) => onChange(text.trim())}
      error={isErrorVisible && name === '' ? emptyError : undefined}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}
