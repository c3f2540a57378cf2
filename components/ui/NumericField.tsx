import type { ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import type { NumericInput } from '@/hooks/useNumericInput';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 40;

/** Android has no keypad with quotes and slashes; this type adds a number row to its keyboard. */
const SYMBOL_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface NumericFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'label' | 'hint' | 'autoFocus' | 'placeholder'
> {
  /** From useLengthInput or useNumberInput. */
  input: NumericInput;
  onSubmit?: () => void;
}

/** Shows the interpretation of its text, or the cause of an error, while the user types. */
export function NumericField({
  input,
  hint,
  onSubmit,
  ...fieldProps
}: NumericFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      initialText={input.initialText}
      onChangeText={input.setText}
      onSubmitEditing={onSubmit}
      hint={input.interpretation ?? hint}
      error={input.error}
      keyboardType={input.needsSymbols ? SYMBOL_KEYBOARD : 'decimal-pad'}
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
