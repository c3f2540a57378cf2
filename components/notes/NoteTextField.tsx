import { useRef, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { MAX_NOTE_LENGTH } from '@/domain/plan/limits';

const DICTATION_HINT =
  'Tap the microphone key on your keyboard and speak. No such key? Typing works too.';
const MIN_LENGTH_WITH_COUNTER = MAX_NOTE_LENGTH - 100;

interface NoteTextFieldProps {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** No API starts keyboard dictation, so the microphone button opens the keyboard and explains. */
export function NoteTextField({ text, error, onChangeText }: NoteTextFieldProps): ReactElement {
  const inputRef = useRef<TextFieldHandle>(null);
  const [dictationHint, setDictationHint] = useState<string>();

  function startDictation(): void {
    setDictationHint(DICTATION_HINT);
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label="Note text"
      placeholder="What did you find?"
      initialText={text}
      onChangeText={onChangeText}
      multiline
      maxLength={MAX_NOTE_LENGTH}
      hint={
        text.length >= MIN_LENGTH_WITH_COUNTER
          ? `${text.length} of ${MAX_NOTE_LENGTH} characters`
          : dictationHint
      }
      error={error}
      accessory={
        <IconButton icon="mic" label="Dictate" variant="tinted" onPress={startDictation} />
      }
    />
  );
}
